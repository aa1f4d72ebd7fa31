import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import Badge from './Badge.js';
import Card from './Card.js';
import ListRow from './ListRow.js';
import Row from './Row.js';

/** What a place serves, as far as that is known, and the way to put its details right. */
export default function PlaceFacts({ place: { id, menuKeywords = [] } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <>
      {menuKeywords.length > 0 && (
        <Card title={t('reviews:place.menu')}>
          <Row wrap gap={6}>
            {menuKeywords.map((dish) => (
              <Badge key={dish} label={dish} color={colors.tint} />
            ))}
          </Row>
        </Card>
      )}
      <Card>
        <ListRow
          icon="store-edit-outline"
          label={t('reviews:place.correct')}
          onPress={() => navigate('SuggestPlace', { restaurantId: id })}
        />
      </Card>
    </>
  );
}
