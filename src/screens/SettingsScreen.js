import { useTranslation } from 'react-i18next';
import Card from '../components/Card.js';
import ListRow from '../components/ListRow.js';
import Screen from '../components/Screen.js';
import DeletionCard from '../forms/settings/DeletionCard.js';
import LanguageChoice from '../forms/settings/LanguageChoice.js';
import NoticeToggles from '../forms/settings/NoticeToggles.js';
import SignOutRows from '../forms/settings/SignOutRows.js';
import { useDownloadData } from '../hooks/useAccount.js';
import { useMe } from '../hooks/useMe.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, deletionRequestedAt } = useMe().data ?? {};
  const download = useDownloadData();
  const deleting = Boolean(deletionRequestedAt);

  return (
    // The key takes the screen back to its top, where the pending status appears.
    <Screen scroll key={deleting} title={t('settings:title')} subtitle={email}>
      {deleting ? <DeletionCard requestedAt={deletionRequestedAt} /> : <NoticeToggles />}
      <LanguageChoice />
      <Card title={t('settings:privacy')}>
        <ListRow
          icon="account-cancel-outline"
          label={t('settings:blocked.title')}
          onPress={() => navigation.navigate('BlockedDiners')}
        />
        <ListRow
          icon="download-outline"
          label={t('settings:download.action')}
          detail={download.isPending && t('settings:download.busy')}
          disabled={download.isPending}
          onPress={() => download.mutate()}
        />
        <ListRow
          icon="information-outline"
          label={t('settings:about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card title={t('settings:account')}>
        <SignOutRows />
      </Card>
      {!deleting && <DeletionCard />}
    </Screen>
  );
}
