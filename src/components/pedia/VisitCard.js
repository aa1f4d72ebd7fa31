import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import ReviewDetails from '../reviews/ReviewDetails.js';
import Row from '../Row.js';
import Stars from '../Stars.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** `onEdit` and `onDelete` receive `visit`. */
function VisitCard({ visit, dayText, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { restaurant, review, isQueued } = visit;
  const { name } = restaurant;
  const verdictColor = review?.revisit ? colors.mint : colors.grey;

  return (
    <Card testID="visit-card" stripe={isQueued ? colors.yellow : verdictColor} style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Touchable role="link" onPress={() => navigate('Restaurant', { id: restaurant.id })} style={styles.place}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail">{joinFacts(dayText, t(`categories:${restaurant.category}`), restaurant.area)}</Text>
        </Touchable>
        <IconButton
          icon="pencil-outline"
          size={20}
          label={t('pedia:edit.action', { name })}
          onPress={() => onEdit(visit)}
        />
        <IconButton
          icon="trash-can-outline"
          size={20}
          color={colors.deepCoral}
          label={t('pedia:delete.action', { name })}
          onPress={() => onDelete(visit)}
        />
      </Row>
      <Row wrap>
        {review ? (
          <>
            <Stars value={review.tasteScore} size={18} />
            <Badge
              color={verdictColor}
              label={review.revisit ? t('reviews:wouldReturn') : t('reviews:onceWasEnough')}
            />
          </>
        ) : (
          <Badge label={t('pedia:noReview')} />
        )}
        {isQueued && <Badge color={colors.yellow} label={t('reviews:queued')} />}
        {review?.status === 'hidden' && <Badge color={colors.coral} label={t('pedia:hidden')} />}
      </Row>
      {Boolean(review?.line) && <Text variant={review.body ? 'strong' : 'body'}>{review.line}</Text>}
      {/* The key resets the expanded state when the list recycles this row. */}
      {Boolean(review?.body) && <ReviewDetails key={visit.id} review={review} />}
    </Card>
  );
}

export default memo(VisitCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { alignItems: 'flex-start', marginTop: -space.xs, marginRight: -space.sm },
  place: { flex: 1 },
});
