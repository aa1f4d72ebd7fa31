import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** A button styled as the text field of the Search screen. */
export default function SearchBar({ onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Row>
        <Icon name="magnify" color={colors.muted} />
        <Text color={colors.placeholder}>{t('search:field')}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
});
