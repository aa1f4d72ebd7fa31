import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, matchColor } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import { REVIEW_SCREENS } from '../../utils/reviews.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import LikeButton from './LikeButton.js';
import ReviewContent from './ReviewContent.js';

/** A review in a place's list. `day` is when it was written, as it should read. */
export default function ReviewCard({ review, day, isOwn, onToggleLike }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, restaurantId, kind, author, similarity, likeCount, edited, isQueued, visitId } = review;
  const color = isOwn ? colors.navy : matchColor(similarity);
  const likesReceived = isOwn && likeCount > 0 && t('reviews:likes', { count: likeCount });
  const editParams = isQueued ? { restaurantId, visitId } : { restaurantId, reviewId: id };

  return (
    <Card testID="review-card" stripe={isQueued ? colors.yellow : color}>
      <Row style={styles.top}>
        <Touchable role="link" onPress={() => navigate('Diner', { id: author.id })} style={styles.author}>
          <Text variant="strong">{author.nickname}</Text>
        </Touchable>
        {isQueued && <Badge color={colors.yellow} label={t('reviews:queued')} />}
        {isOwn && !isQueued && <Badge label={t('reviews:yours')} />}
        {!isOwn && <Badge color={color} label={t('reviews:likeYou', { percent: similarity })} />}
      </Row>
      <ReviewContent review={review} />
      <Row gap={0} style={styles.bottom}>
        <Text fill variant="caption">
          {joinFacts(day, edited && t('reviews:edited'), likesReceived)}
        </Text>
        {isOwn ? (
          <IconButton
            icon="pencil-outline"
            size={20}
            label={t('reviews:edit')}
            onPress={() => navigate(REVIEW_SCREENS[kind], editParams)}
          />
        ) : (
          <>
            <LikeButton review={review} onToggle={onToggleLike} />
            <IconButton
              icon="flag-outline"
              size={20}
              color={colors.outline}
              label={t('reviews:report')}
              onPress={() => navigate('Report', { targetType: 'review', targetId: id })}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

// The targets reach into the card's padding, which keeps a one-line review compact.
const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', marginVertical: -8 },
  author: { flexShrink: 1 },
  bottom: { marginTop: -8, marginBottom: -12, marginRight: -12 },
});
