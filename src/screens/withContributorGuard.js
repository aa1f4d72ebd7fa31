import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import MissingProfile from '../components/MissingProfile.js';
import Screen from '../components/Screen.js';
import { useMe } from '../hooks/useMe.js';

/** Renders `FormScreen` only if the server would accept its submit: the diner has a profile and no pending deletion. */
export function withContributorGuard(FormScreen) {
  return function ContributorGuard({ navigation, route }) {
    const { t } = useTranslation();
    const me = useMe();

    if (me.data?.deletionRequestedAt) {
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
    }
    if (!me.data?.profile) return <MissingProfile title={t('common:appName')} query={me} />;
    return <FormScreen navigation={navigation} route={route} />;
  };
}
