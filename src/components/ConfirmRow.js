import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog.js';
import ListRow from './ListRow.js';

/** A menu row that asks before it starts `write`, a mutation. */
export default function ConfirmRow({ icon, label, danger, write, ...dialog }) {
  const [asking, setAsking] = useState(false);

  function close() {
    setAsking(false);
    write.reset();
  }

  return (
    <>
      <ListRow icon={icon} label={label} danger={danger} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        danger={danger}
        confirmLabel={label}
        busy={write.isPending}
        error={write.error}
        onConfirm={() => write.mutate(undefined, { onSuccess: close })}
        onClose={close}
        {...dialog}
      />
    </>
  );
}
