import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme.js';
import { useOnline } from '../utils/useOnline.js';
import Banner from './Banner.js';
import Row from './Row.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The frame of a screen. `title`, `subtitle`, `leading` and `actions` make the header's first line, and `header` goes
 * under it. `scroll` lays the children out as a scrolling column of cards; a list or a map goes without it.
 * `footer` is the action bar, and `floating` a RoundButton.
 */
export default function Screen({ header, footer, floating, scroll, offlineMessage, children, ...titleLine }) {
  const { t } = useTranslation();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState().type === 'tab';
  const homeBar = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.screen}>
      <ScreenHeader back={!isTab} {...titleLine}>
        {header}
      </ScreenHeader>
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={offlineMessage ?? t('common:offline.banner')}
          style={styles.offline}
        />
      )}
      <View style={styles.body}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.readable, styles.cards]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      <View style={[footer && styles.footer, { paddingBottom: homeBar }]}>
        {footer && (
          <Row wrap style={styles.readable}>
            {footer}
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  offline: { marginHorizontal: sizes.gutter, marginTop: space.md },
  body: { flex: 1 },
  readable: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.md,
  },
  cards: { gap: space.md },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.white },
});
