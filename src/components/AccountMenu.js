import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import Card from './Card.js';
import ListRow from './ListRow.js';

export default function AccountMenu({ me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card stripe={me?.deletionRequestedAt && colors.coral}>
      {me?.profile && (
        <ListRow icon="tune-variant" label={t('taste:title')} onPress={() => navigation.navigate('TasteProfile')} />
      )}
      {me?.profile && (
        <ListRow
          icon="bookmark-outline"
          label={t('search:saved.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      )}
      {me?.role === 'moderator' && (
        <ListRow
          icon="shield-account-outline"
          label={t('moderation:title')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <ListRow
        icon="store-plus-outline"
        label={t('suggestions:add')}
        onPress={() => navigation.navigate('SuggestPlace')}
      />
      <ListRow
        icon="cog-outline"
        label={t('settings:title')}
        detail={me?.deletionRequestedAt && t('settings:deletion.pending')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Card>
  );
}
