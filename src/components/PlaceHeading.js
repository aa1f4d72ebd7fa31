import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { formatDistance, joinFacts } from '../utils/format.js';
import { useLayout } from '../utils/useLayout.js';
import CategoryTile from './CategoryTile.js';
import Row from './Row.js';
import Text from './Text.js';

/** The top of any card about a place. `distance` is in metres. */
export default function PlaceHeading({ place, distance, style, nameStyle }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();

  return (
    <Row gap={space.md} style={style}>
      {/* Large text needs the width of the decorative tile. */}
      {!isLargeText && <CategoryTile category={place.category} photoUrl={place.photoUrl} />}
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2} style={nameStyle}>
          {place.name}
        </Text>
        <Text variant="detail">
          {joinFacts(t(`categories:${place.category}`), place.area, distance != null && formatDistance(distance))}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
