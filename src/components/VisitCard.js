import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import Badge from './Badge.js';
import Card from './Card.js';
import PlaceHeading from './PlaceHeading.js';
import Row from './Row.js';
import Stars from './Stars.js';
import Text from './Text.js';

export default function VisitCard({ visit: { restaurant, review } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = review?.revisit ? colors.mint : colors.grey;

  return (
    <Card testID="visit-card" stripe={color} onPress={() => navigation.navigate('Restaurant', { id: restaurant.id })}>
      <PlaceHeading place={restaurant} />
      {review && (
        <Row wrap>
          <Stars value={review.tasteScore} size={18} />
          <Badge color={color} label={review.revisit ? t('reviews:wouldReturn') : t('reviews:onceWasEnough')} />
        </Row>
      )}
      {Boolean(review?.line) && <Text>{review.line}</Text>}
    </Card>
  );
}
