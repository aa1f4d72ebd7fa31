import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card.js';
import ConfirmDialog from '../components/ConfirmDialog.js';
import ListRow from '../components/ListRow.js';
import ProfilePrompt from '../components/ProfilePrompt.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import TasteSummary from '../components/TasteSummary.js';
import { useMe } from '../hooks/useMe.js';
import { useSignOut } from '../hooks/useSignOut.js';

export default function MeScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const [confirming, setConfirming] = useState(false);

  return (
    <Screen scroll title={me.data?.nickname ?? t('common:tabs.me')}>
      {!me.data && <QueryState query={me} cards={2} />}
      {me.data && (me.data.profile ? <TasteSummary profile={me.data.profile} /> : <ProfilePrompt />)}
      <Card>
        <ListRow icon="logout" label={t('auth:signOut.action')} onPress={() => setConfirming(true)} />
      </Card>
      <ConfirmDialog
        visible={confirming}
        title={t('auth:signOut.title')}
        message={t('auth:signOut.message')}
        confirmLabel={t('auth:signOut.action')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
