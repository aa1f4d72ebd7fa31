import Badge from '@kinbite/app/components/Badge.js';
import Logo from '@kinbite/app/components/Logo.js';
import Row from '@kinbite/app/components/Row.js';
import Text from '@kinbite/app/components/Text.js';
import { colors, radius, space } from '@kinbite/app/theme.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const COPY = {
  en: { mark: 'Ad', home: 'Some dishes are made for two. Find a mate.', map: 'Just ate? A review takes 30 seconds.' },
  ko: { mark: '광고', home: '2인분부터 주문되는 메뉴, 밥친구와 함께해요.', map: '방금 드셨나요? 리뷰는 30초면 돼요.' },
};

/** The local AdSlot: Kinbite advertising itself. */
export default function HouseBanner({ placement }) {
  const copy = COPY[useTranslation().i18n.language];
  const isOnMap = placement === 'map';

  return (
    <Row testID="ad" gap={space.md} style={[styles.banner, isOnMap && styles.mapBanner]}>
      <Logo size={isOnMap ? 24 : 36} />
      <Text
        fill
        variant={isOnMap ? 'badge' : 'label'}
        maxFontSizeMultiplier={isOnMap ? 1 : undefined}
        color={colors.navy}
      >
        {copy[placement]}
      </Text>
      <Badge label={copy.mark} color={colors.white} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.line,
  },
  mapBanner: { paddingVertical: space.xs },
});
