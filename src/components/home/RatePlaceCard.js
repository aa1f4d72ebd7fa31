import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, matchColor } from '../../theme.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import PlaceHeading from '../PlaceHeading.js';
import Row from '../Row.js';
import Text from '../Text.js';

export default function RatePlaceCard({ place, onPress }) {
  const { t } = useTranslation();

  return (
    <Card testID="place-to-rate" stripe={matchColor(place.match)} onPress={onPress}>
      <Row>
        <PlaceHeading place={place} style={styles.heading} />
        <View style={styles.action}>
          <Icon name="star-plus-outline" size={24} />
          <Text variant="badge" color={colors.navy}>
            {t('home:rate.action')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  action: { alignItems: 'center' },
});
