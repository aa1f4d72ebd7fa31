import { useTranslation } from 'react-i18next';
import RoundButton from '../components/RoundButton.js';
import Screen from '../components/Screen.js';
import Segmented from '../components/Segmented.js';
import { useMateBadgeCount } from '../hooks/useTables.js';
import MyTables from './mates/MyTables.js';
import OpenTables from './mates/OpenTables.js';

export default function MatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { view = 'open', date, category } = route.params ?? {};
  const badgeCount = useMateBadgeCount();

  return (
    <Screen
      title={t('mates:title')}
      header={
        <Segmented
          label={t('mates:title')}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
          options={[
            { value: 'open', label: t('mates:board.title') },
            {
              value: 'mine',
              label: badgeCount ? t('mates:mine.titleWithBadge', { badgeCount }) : t('mates:mine.title'),
            },
          ]}
        />
      }
      floating={
        <RoundButton icon="plus" label={t('mates:form.title')} onPress={() => navigation.navigate('NewTable')} />
      }
    >
      {view === 'mine' ? <MyTables /> : <OpenTables date={date} category={category} />}
    </Screen>
  );
}
