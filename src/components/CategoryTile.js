import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme.js';
import { CATEGORY_ICONS } from '../utils/icons.js';
import Icon from './Icon.js';
import Photo from './Photo.js';

/** A place's photo over its category's icon, which shows until the photo has loaded or when there is none. */
export default function CategoryTile({ category, photoUrl }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Icon name={CATEGORY_ICONS[category]} size={26} />
      {photoUrl && <Photo photo={{ url: photoUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
});
