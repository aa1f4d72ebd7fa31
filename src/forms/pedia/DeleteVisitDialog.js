import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useDeleteReview, useDeleteVisit } from '../../hooks/useVisits.js';

export default function DeleteVisitDialog({ visit, onClose }) {
  const { t } = useTranslation();
  const deleteVisit = useDeleteVisit();
  const deleteReview = useDeleteReview();
  const { name } = visit.restaurant;

  function submitAndClose(mutation) {
    mutation.mutate(visit);
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('pedia:delete.title')}
      message={visit.review ? t('pedia:delete.withReview', { name }) : t('pedia:delete.withoutReview', { name })}
      confirmLabel={t('pedia:delete.visit')}
      onConfirm={() => submitAndClose(deleteVisit)}
      onClose={onClose}
    >
      {/* A review has no id until it is sent. */}
      {visit.review?.id && (
        <Button variant="outline" label={t('pedia:delete.reviewOnly')} onPress={() => submitAndClose(deleteReview)} />
      )}
    </ConfirmDialog>
  );
}
