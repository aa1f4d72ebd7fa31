import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog.js';

/** Asks before the diner leaves a changed form that keeps no draft. */
export default function LeaveGuard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setLeaving(data.action));

  function leave() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      danger
      visible={leaving !== null}
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      cancelLabel={t('common:discard.keep')}
      confirmLabel={t('common:discard.confirm')}
      onConfirm={leave}
      onClose={() => setLeaving(null)}
    />
  );
}
