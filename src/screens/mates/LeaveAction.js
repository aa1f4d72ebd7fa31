import { isUpcoming } from '@kinbite/rules/tableLifecycle';
import { useTranslation } from 'react-i18next';
import ConfirmAction from '../../components/ConfirmAction.js';
import { useUpdateApplication, useUpdateTable } from '../../hooks/useTables.js';

/** Withdraws a guest from `table`, or cancels it for its host. The remaining props go to ConfirmAction. */
export default function LeaveAction({ table, onSuccess, ...controlProps }) {
  const { t } = useTranslation();
  const updateTable = useUpdateTable({ quiet: true, onSuccess });
  const updateApplication = useUpdateApplication({ quiet: true, onSuccess });

  if (table.hosting && isUpcoming(table)) {
    return (
      <ConfirmAction
        icon="exit-to-app"
        label={t('mates:cancel.action')}
        dialog={{
          danger: true,
          title: t('mates:cancel.title'),
          message: t('mates:cancel.message'),
          confirmLabel: t('mates:cancel.confirm'),
          cancelLabel: t('mates:cancel.keep'),
        }}
        mutation={updateTable}
        variables={{ id: table.id, status: 'cancelled' }}
        {...controlProps}
      />
    );
  }
  if (table.myApplication?.status !== 'accepted') return null;

  return (
    <ConfirmAction
      icon="exit-to-app"
      label={t('mates:leave.action')}
      dialog={{
        danger: true,
        title: t('mates:leave.title'),
        message: t('mates:leave.message'),
        confirmLabel: t('mates:leave.confirm'),
        cancelLabel: t('mates:leave.stay'),
      }}
      mutation={updateApplication}
      variables={{ id: table.myApplication.id, status: 'withdrawn' }}
      {...controlProps}
    />
  );
}
