import { StyleSheet } from 'react-native';
import bundledMap from '../../assets/map/index.js';
import { mapColors, space } from '../../theme.js';
import Text from '../Text.js';

export default function MapCredit() {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1} style={styles.credit}>
      {bundledMap.city.credit}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: 6,
    borderTopRightRadius: space.xs,
    backgroundColor: mapColors.veil,
    fontSize: 9,
    pointerEvents: 'none',
  },
});
