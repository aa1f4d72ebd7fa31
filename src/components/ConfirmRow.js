import ConfirmAction from './ConfirmAction.js';
import ListRow from './ListRow.js';

/** A menu row that runs the mutation `write` after confirmation. The remaining props go to the dialog. */
export default function ConfirmRow({ icon, label, danger, write, ...dialogProps }) {
  return (
    <ConfirmAction
      as={ListRow}
      icon={icon}
      label={label}
      danger={danger}
      mutation={write}
      dialog={{ danger, confirmLabel: label, ...dialogProps }}
    />
  );
}
