import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, matchColor, sizes, space } from '../theme.js';
import Card from './Card.js';
import MatchBadges from './MatchBadges.js';
import PlaceHeading from './PlaceHeading.js';
import Row from './Row.js';
import SaveButton from './SaveButton.js';
import Text from './Text.js';

// A longer reason is a sentence, and gets a line of its own instead of a badge.
const MAX_REASON_BADGE_LENGTH = 24;

function formatReviewSummary({ tasteAvg, reason, summary: { count, revisitPercent: percent } }, t) {
  if (count === 0) return t('common:place.unrated');
  // Quick reviews set revisitPercent but not tasteAvg. The card states that once, here or in the reason chip.
  if (!tasteAvg && reason !== t('common:place.unrated')) return t('common:place.returnUnrated', { percent });
  return t('common:place.return', { percent });
}

/** Opens the place unless given an `onPress`. `distance` is in metres; `onToggleSave(place)` adds the bookmark. */
function PlaceCard({ place, distance, note, onPress, onToggleSave, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewSummary = formatReviewSummary(place, t);
  const isReasonLong = place.reason?.length > MAX_REASON_BADGE_LENGTH;

  return (
    <Card
      testID="place-card"
      stripe={matchColor(place.match)}
      onPress={onPress ?? (() => navigation.navigate('Restaurant', { id: place.id }))}
      corner={onToggleSave && <SaveButton place={place} onToggle={onToggleSave} />}
      style={[styles.card, style]}
    >
      <PlaceHeading place={place} distance={distance} nameStyle={onToggleSave && styles.besideBookmark} />
      {Boolean(note) && (
        <Text variant="detail" color={colors.text}>
          {note}
        </Text>
      )}
      <Row wrap gap={6}>
        <MatchBadges place={place} hideReason={isReasonLong} />
        {reviewSummary !== place.reason && (
          <Text variant="caption" style={styles.reviewSummary}>
            {reviewSummary}
          </Text>
        )}
      </Row>
      {isReasonLong && (
        <Text variant="badge" color={colors.deepTeal}>
          {place.reason}
        </Text>
      )}
    </Card>
  );
}

// A list renders its rows again on each page, refetch and focus change.
export default memo(PlaceCard);

const styles = StyleSheet.create({
  // As tall as its neighbour, in two columns.
  card: { flexGrow: 1 },
  besideBookmark: { paddingRight: sizes.target - space.md },
  reviewSummary: { marginLeft: 'auto' },
});
