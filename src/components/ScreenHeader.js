import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, FIXED_BAR_MAX_FONT_SCALE, gradients, radius, shadows, sizes, space } from '../theme.js';
import { useLayout } from '../utils/useLayout.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Text, { MaxFontScaleContext } from './Text.js';

export default function ScreenHeader({ title, subtitle, back, leading, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const paddingTop = Math.max(insets.top, space.lg) + (isCompact ? space.xs : space.sm);

  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <LinearGradient
        colors={gradients.header}
        style={[styles.gradient, isCompact && styles.compactGradient, { paddingTop }]}
      >
        <View style={[styles.card, isCompact && styles.compactCard]}>
          <View>
            <Row gap={10} style={styles.titleRow}>
              {back && (
                <IconButton
                  icon="arrow-left"
                  label={t('common:back')}
                  onPress={navigation.goBack}
                  style={styles.edge}
                />
              )}
              {leading}
              {Boolean(title) && (
                <Text
                  fill
                  variant={isCompact ? 'title' : 'heading'}
                  color={colors.navy}
                  role="heading"
                  numberOfLines={4}
                >
                  {title}
                </Text>
              )}
              {actions && (
                <Row gap={0} style={styles.edge}>
                  {actions}
                </Row>
              )}
            </Row>
            {Boolean(subtitle) && (
              <Text variant="detail" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
          {children}
        </View>
      </LinearGradient>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  gradient: { padding: sizes.gutter, borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  compactGradient: { padding: space.sm },
  card: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  compactCard: { gap: 6, paddingHorizontal: space.md, paddingVertical: space.sm },
  titleRow: { minHeight: 32 },
  // It overlaps the lower edge of the title row's touch targets.
  subtitle: { pointerEvents: 'none' },
  // An icon lines up with the card's padding while its target reaches past it.
  edge: { marginHorizontal: -10, marginVertical: -6 },
});
