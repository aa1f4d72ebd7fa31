import { DAYS_UNTIL_PURGE } from '@kinbite/rules/deletion';
import { BOOST_DAYS } from '@kinbite/rules/learning';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Card from '../components/Card.js';
import ListRow from '../components/ListRow.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useCity } from '../hooks/useCity.js';
import { colors } from '../theme.js';
import { showToast } from '../utils/toast.js';

const TOPICS = ['stored', 'seen', 'location', 'choices'];
const PERIODS = { activityDays: BOOST_DAYS, purgeDays: DAYS_UNTIL_PURGE };

export default function AboutScreen() {
  const { t } = useTranslation();
  const city = useCity();

  const writeMail = () =>
    Linking.openURL(`mailto:${city.data.contactEmail}`).catch(() =>
      showToast(t('settings:about.noMailApp'), 'warning'),
    );

  return (
    <Screen
      scroll
      title={t('settings:about.title')}
      subtitle={`${t('common:appName')} ${Constants.expoConfig?.version ?? ''}`}
    >
      {city.data ? (
        <Card>
          <ListRow
            icon="email-outline"
            label={t('settings:about.contact')}
            detail={city.data.contactEmail}
            onPress={writeMail}
          />
        </Card>
      ) : (
        <QueryState query={city} cards={1} />
      )}
      {TOPICS.map((topic) => (
        <Card key={topic} stripe={colors.mint} title={t(`settings:about.topics.${topic}.title`)}>
          <Text>{t(`settings:about.topics.${topic}.text`, PERIODS)}</Text>
        </Card>
      ))}
      <Card title={t('settings:about.credits')}>
        {city.data && <Text variant="detail">{t('settings:about.placesCredit', { credit: city.data.credit })}</Text>}
        <Text variant="detail">{t('settings:about.designCredit')}</Text>
        <Text variant="detail">{t('settings:about.wordsCredit')}</Text>
      </Card>
    </Screen>
  );
}
