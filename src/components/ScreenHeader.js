import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radius, shadows, sizes, space } from '../theme.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Text from './Text.js';

export default function ScreenHeader({ title, subtitle, back, leading, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.gradient, { paddingTop: Math.max(insets.top, space.lg) + space.sm }]}
    >
      <View style={styles.card}>
        <Row gap={10} style={styles.titleRow}>
          {back && (
            <IconButton icon="arrow-left" label={t('common:back')} onPress={navigation.goBack} style={styles.edge} />
          )}
          {leading}
          <View style={styles.words}>
            {Boolean(title) && (
              <Text variant="heading" role="heading" numberOfLines={3}>
                {title}
              </Text>
            )}
            {Boolean(subtitle) && <Text variant="detail">{subtitle}</Text>}
          </View>
          {actions && (
            <Row gap={0} style={styles.edge}>
              {actions}
            </Row>
          )}
        </Row>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { padding: sizes.gutter, borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  card: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  titleRow: { minHeight: 32 },
  words: { flex: 1 },
  // An icon lines up with the card's padding while its target reaches past it.
  edge: { marginHorizontal: -10, marginVertical: -6 },
});
