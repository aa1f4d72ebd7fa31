import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { useIsDeletionPending } from '../hooks/useDeletion.js';

/** Replaces `FormScreen` with a notice while a deletion is pending, because the server would reject its submit. */
export function withDeletionGuard(FormScreen) {
  return function DeletionGuard({ navigation, route }) {
    const { t } = useTranslation();
    const isDeletionPending = useIsDeletionPending();

    if (!isDeletionPending) return <FormScreen navigation={navigation} route={route} />;
    return (
      <Screen scroll title={t('settings:account')}>
        <EmptyState
          icon="delete-outline"
          title={t('settings:deletion.pending')}
          message={t('settings:deletion.status')}
          action={{ label: t('settings:title'), onPress: () => navigation.navigate('Settings') }}
        />
      </Screen>
    );
  };
}
