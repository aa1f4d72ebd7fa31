import { isWithin } from '@kinbite/rules/geo';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import bundledMap from '../assets/map/index.js';
import { colors, radius, shadows, space } from '../theme.js';
import Icon from './Icon.js';
import PlaceMap from './map/PlaceMap.js';
import Touchable from './Touchable.js';

/** A static map of `place` that opens PlaceMapScreen. Renders nothing if the bundled tiles do not cover `place`. */
export default function MiniMap({ place, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The header shows the name, and a label under the pin would overlap the map's credit.
  const unlabelledPlace = useMemo(() => ({ ...place, name: '' }), [place]);
  if (!isWithin(bundledMap.city.bounds, place)) return null;

  return (
    <Touchable
      aria-label={t('map:open', { name: place.name })}
      onPress={() => navigation.navigate('PlaceMap', { id: place.id })}
      style={[styles.button, style]}
    >
      <View aria-hidden style={styles.map}>
        <PlaceMap place={unlabelledPlace} interactive={false} />
        <View style={styles.expand}>
          <Icon name="arrow-expand" size={18} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 120, borderRadius: radius.card, ...shadows.card },
  map: { flex: 1, borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  expand: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: 6,
    borderRadius: radius.control,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
