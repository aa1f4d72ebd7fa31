import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import Segmented from '../components/Segmented.js';
import ModerationLog from '../forms/moderation/ModerationLog.js';
import ReportQueue from '../forms/moderation/ReportQueue.js';
import SuggestionQueue from '../forms/moderation/SuggestionQueue.js';
import { useMe } from '../hooks/useMe.js';

const LISTS = { reports: ReportQueue, places: SuggestionQueue, log: ModerationLog };
const TABS = Object.keys(LISTS);

export default function ModerationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const me = useMe();
  const tab = TABS.find((name) => name === route.params?.tab) ?? TABS[0];
  const List = LISTS[tab];

  if (me.data?.role !== 'moderator') {
    return (
      <Screen scroll title={t('moderation:title')}>
        {me.data ? <EmptyState icon="lock-outline" title={t('moderation:staffOnly')} /> : <QueryState query={me} />}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('moderation:title')}
      header={
        <Segmented
          label={t('moderation:title')}
          options={TABS.map((value) => ({ value, label: t(`moderation:tabs.${value}`) }))}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      }
    >
      <List />
    </Screen>
  );
}
