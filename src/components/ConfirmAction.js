import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog.js';

/**
 * Renders the control `as`, which runs `mutation` with `variables` after confirmation.
 * `dialog` holds ConfirmDialog's props, and the remaining props go to the control.
 */
export default function ConfirmAction({ as: Control, dialog, mutation, variables, ...controlProps }) {
  const [isDialogOpen, setDialogOpen] = useState(false);

  function closeDialog() {
    setDialogOpen(false);
    mutation.reset();
  }

  return (
    <>
      <Control {...controlProps} onPress={() => setDialogOpen(true)} />
      <ConfirmDialog
        {...dialog}
        visible={isDialogOpen}
        busy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(variables, { onSuccess: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
