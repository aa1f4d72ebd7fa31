import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, space } from '../../theme.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

// Caps the button at this fraction of the window width, so that a long area name cannot displace the title.
const MAX_WIDTH_RATIO = 0.41;

export default function LocationFilterButton({ label, onPress }) {
  const { t } = useTranslation();
  const maxWidth = MAX_WIDTH_RATIO * useWindowDimensions().width;

  return (
    <Touchable
      aria-label={t('home:where.button', { where: label })}
      onPress={onPress}
      style={[styles.button, { maxWidth }]}
    >
      <Row gap={2}>
        <Icon name="map-marker" size={18} color={colors.deepTeal} />
        <Text variant="label" color={colors.deepTeal} numberOfLines={2}>
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.deepTeal} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: space.sm },
});
