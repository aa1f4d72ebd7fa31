import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from './Card.js';
import EmptyState from './EmptyState.js';

/** For a diner who left Onboarding unfinished. */
export default function ProfilePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <EmptyState
        icon="tune-variant"
        title={t('auth:prompt.title')}
        message={t('auth:prompt.message')}
        action={{ label: t('auth:prompt.action'), onPress: () => navigation.navigate('Onboarding') }}
      />
    </Card>
  );
}
