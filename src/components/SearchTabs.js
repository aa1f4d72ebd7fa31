import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, sizes, space } from '../theme.js';
import Segmented from './Segmented.js';
import { MaxFontScaleContext } from './Text.js';

/** `tabs` tells which have results, once that is known. */
export default function SearchTabs({ value, tabs, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: 'name', icon: 'storefront-outline', label: t('search:tabs.name') },
    { value: 'menu', icon: 'silverware-fork-knife', label: t('search:tabs.menu') },
    { value: 'area', icon: 'map-marker-outline', label: t('search:tabs.area') },
  ];

  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <View style={styles.tabs}>
        <Segmented
          label={t('search:tabs.label')}
          options={options.map((option) => ({
            ...option,
            mark: tabs?.[option.value] ? t('search:tabs.hasResults') : undefined,
          }))}
          value={value}
          onChange={onChange}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: sizes.gutter, paddingTop: space.md },
});
