import { distanceMetres } from '@kinbite/rules/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDistance } from '../../utils/format.js';
import Text from '../Text.js';

/** Each value in `changes` above its current value in `place`, which is null for a missing place. */
export default function SuggestedChanges({ place, changes }) {
  const { t } = useTranslation();

  return (
    <>
      {place && 'name' in changes && (
        <Change label={t('suggestions:fields.name')} value={changes.name} currentValue={place.name} />
      )}
      {place && 'category' in changes && (
        <Change
          label={t('common:category')}
          value={t(`categories:${changes.category}`)}
          currentValue={t(`categories:${place.category}`)}
        />
      )}
      {'menuKeywords' in changes && (
        <Change
          label={t('suggestions:fields.menu')}
          value={changes.menuKeywords.join(', ')}
          currentValue={place?.menuKeywords.join(', ')}
        />
      )}
      {'address' in changes && (
        <Change label={t('suggestions:fields.address')} value={changes.address} currentValue={place?.address} />
      )}
      {place && 'lat' in changes && (
        <Change
          label={t('suggestions:fields.position')}
          value={t('suggestions:card.moved', { distance: formatDistance(distanceMetres(place, changes)) })}
        />
      )}
    </>
  );
}

function Change({ label, value, currentValue }) {
  const { t } = useTranslation();
  const emptyText = t('suggestions:card.none');

  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value || emptyText}</Text>
      {currentValue !== undefined && (
        <Text variant="detail">{t('suggestions:card.current', { value: currentValue || emptyText })}</Text>
      )}
    </View>
  );
}
