import { CATEGORIES, CUISINES } from '@kinbite/rules/categories';
import { useTranslation } from 'react-i18next';
import TileGrid from '../../components/TileGrid.js';
import { CATEGORY_ICONS } from '../../utils/icons.js';

/** Picks a diner's cuisines, or with `single` the one category of a place. */
export default function CategoryGrid({ label, value, onChange, single }) {
  const { t } = useTranslation();

  function toggleCategory(category) {
    onChange(value.includes(category) ? value.filter((other) => other !== category) : [...value, category]);
  }

  const tiles = (single ? CATEGORIES : CUISINES).map((category) => ({
    label: t(`categories:${category}`),
    icon: CATEGORY_ICONS[category],
    selected: single ? value === category : value.includes(category),
    onPress: () => (single ? onChange(category) : toggleCategory(category)),
  }));

  return <TileGrid role={single ? 'radiogroup' : 'group'} label={label} tiles={tiles} />;
}
