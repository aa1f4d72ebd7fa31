import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.js';

export default function DiscardDraftDialog(props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      danger
      title={t('reviews:draft.discardTitle')}
      message={t('reviews:draft.discardMessage')}
      confirmLabel={t('common:discard.confirm')}
      {...props}
    />
  );
}
