import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon.js';
import Text from '../components/Text.js';
import Touchable from '../components/Touchable.js';
import { colors, radius, space } from '../theme.js';
import { TABS } from './screens.js';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function open(route) {
    // The event is what scrolls an open tab's list back to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[index].tab;
        const selected = index === state.index;
        return (
          <Touchable key={route.key} role="tab" aria-selected={selected} onPress={() => open(route)} style={styles.tab}>
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={icon} size={24} color={selected ? colors.text : colors.muted} />
            </View>
            <Text variant={selected ? 'badge' : 'caption'} color={selected && colors.navy} maxFontSizeMultiplier={1.4}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.card, backgroundColor: colors.white },
  selected: { backgroundColor: colors.mint },
});
