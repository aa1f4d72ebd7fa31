import { REASON_LENGTH, reasonSchema } from '@kinbite/rules/reports';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useModerate } from '../../hooks/useModeration.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { showToast } from '../../utils/toast.js';
import FormText from '../components/FormText.js';

const schema = z.object({ reason: reasonSchema });

export default function BanDialog({ diner, onClose }) {
  const { t } = useTranslation();
  const moderate = useModerate({ quiet: true });
  const form = useSchemaForm(schema, {
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await moderate.mutateAsync({ path: 'bans', userId: diner.id, reason });
      showToast(t('moderation:toasts.ban'));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      visible
      danger
      title={t('moderation:ban.title', diner)}
      message={t('moderation:ban.message')}
      confirmLabel={t('moderation:ban.action')}
      busy={moderate.isPending}
      error={moderate.error}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormText form={form} name="reason" label={t('moderation:ban.reason')} limit={REASON_LENGTH.max} />
    </ConfirmDialog>
  );
}
