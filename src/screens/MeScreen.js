import { useTranslation } from 'react-i18next';
import AccountMenu from '../components/AccountMenu.js';
import ProfilePrompt from '../components/ProfilePrompt.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import TasteSummary from '../components/TasteSummary.js';
import { useMe } from '../hooks/useMe.js';

export default function MeScreen() {
  const { t } = useTranslation();
  const me = useMe();

  return (
    <Screen scroll title={me.data?.nickname ?? t('common:tabs.me')}>
      {!me.data && <QueryState query={me} cards={2} />}
      {me.data && (me.data.profile ? <TasteSummary profile={me.data.profile} /> : <ProfilePrompt />)}
      <AccountMenu me={me.data} />
    </Screen>
  );
}
