import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CountBadge from '../components/CountBadge.js';
import Icon from '../components/Icon.js';
import Text from '../components/Text.js';
import Touchable from '../components/Touchable.js';
import { colors, radius, space } from '../theme.js';
import { TABS } from './screens.js';

export default function TabBar({ state, descriptors, navigation, insets }) {
  function openTab(route) {
    // The tabPress event scrolls the focused tab's list to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          {...TABS[index].tab}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          selected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({ icon, labelKey, badgeCount, selected, onPress }) {
  const { t } = useTranslation();
  const label = t(labelKey);
  const accessibleName = badgeCount ? t('mates:tabWithBadge', { tab: label, badgeCount }) : label;

  return (
    <Touchable role="tab" aria-label={accessibleName} aria-selected={selected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} size={24} color={selected ? colors.text : colors.muted} />
        {badgeCount > 0 && <CountBadge count={badgeCount} />}
      </View>
      <Text variant={selected ? 'badge' : 'caption'} color={selected && colors.navy} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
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
