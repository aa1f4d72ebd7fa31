import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, matchColor, sizes, space } from '../theme.js';
import Card from './Card.js';
import MatchBadges from './MatchBadges.js';
import PlaceHeading from './PlaceHeading.js';
import Row from './Row.js';
import SaveButton from './SaveButton.js';
import Text from './Text.js';

/** Opens the place unless given an `onPress`. `distance` is in metres; `onToggleSave(place)` adds the bookmark. */
export default function PlaceCard({ place, distance, note, onPress, onToggleSave, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = place.tasteAvg
    ? t('common:place.return', { percent: place.summary.revisitPercent })
    : t('common:place.unrated');

  return (
    <Card
      testID="place-card"
      stripe={matchColor(place.match)}
      onPress={onPress ?? (() => navigation.navigate('Restaurant', { id: place.id }))}
      corner={onToggleSave && <SaveButton place={place} onToggle={onToggleSave} />}
      style={[styles.card, style]}
    >
      <PlaceHeading place={place} distance={distance} style={onToggleSave && styles.besideBookmark} />
      {Boolean(note) && (
        <Text variant="detail" color={colors.text}>
          {note}
        </Text>
      )}
      <Row wrap gap={6}>
        <MatchBadges place={place} />
        {standing !== place.reason && (
          <Text variant="caption" style={styles.standing}>
            {standing}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as its neighbour, in two columns.
  card: { flexGrow: 1 },
  besideBookmark: { paddingRight: sizes.target - space.md },
  standing: { marginLeft: 'auto' },
});
