import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import Dialog from './Dialog.js';
import FieldError from './FieldError.js';
import Row from './Row.js';

/** Asks before an action. `busy` and `error` are those of the write that `onConfirm` starts. */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  children,
  ...dialog
}) {
  const { t } = useTranslation();

  return (
    <Dialog {...dialog}>
      {children}
      <FieldError message={error?.message} />
      <Row wrap>
        <Button fill variant="outline" label={cancelLabel ?? t('common:cancel')} onPress={dialog.onClose} />
        <Button
          fill
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={() => onConfirm()}
        />
      </Row>
    </Dialog>
  );
}
