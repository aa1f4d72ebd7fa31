import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import ConfirmRow from '../../components/ConfirmRow.js';
import { useSignOutEverywhere } from '../../hooks/useAccount.js';
import { useQueuedWrites } from '../../hooks/useOutbox.js';
import { useSignOut } from '../../hooks/useSignOut.js';

export default function SignOutRows() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const queuedCount = useQueuedWrites().length;
  const queueWarning = queuedCount > 0 && (
    <Banner tone="warning" message={t('pedia:signOutWarning', { count: queuedCount })} />
  );

  return (
    <>
      <ConfirmRow
        icon="logout"
        label={t('auth:signOut.action')}
        title={t('auth:signOut.title')}
        message={t('auth:signOut.message')}
        write={signOut}
      >
        {queueWarning}
      </ConfirmRow>
      <ConfirmRow
        icon="cellphone-remove"
        label={t('settings:everywhere.action')}
        title={t('settings:everywhere.title')}
        message={t('settings:everywhere.message')}
        confirmLabel={t('auth:signOut.action')}
        write={signOutEverywhere}
      >
        {queueWarning}
      </ConfirmRow>
    </>
  );
}
