import { useTranslation } from 'react-i18next';
import ConfirmRow from '../../components/ConfirmRow.js';
import { useSignOutEverywhere } from '../../hooks/useAccount.js';
import { useSignOut } from '../../hooks/useSignOut.js';

export default function SignOutRows() {
  const { t } = useTranslation();
  const here = useSignOut();
  const everywhere = useSignOutEverywhere();

  return (
    <>
      <ConfirmRow
        icon="logout"
        label={t('auth:signOut.action')}
        title={t('auth:signOut.title')}
        message={t('auth:signOut.message')}
        write={here}
      />
      <ConfirmRow
        icon="cellphone-remove"
        label={t('settings:everywhere.action')}
        title={t('settings:everywhere.title')}
        message={t('settings:everywhere.message')}
        confirmLabel={t('auth:signOut.action')}
        write={everywhere}
      />
    </>
  );
}
