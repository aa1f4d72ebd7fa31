import { CUISINES } from '@kinbite/rules/categories';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../utils/icons.js';
import Chip from './Chip.js';
import ChipRow from './ChipRow.js';

/** A category filter, with the diner's `favourites` first. "All" is the value `undefined`. */
export default function CategoryChips({ value, onChange, favourites = [], raised }) {
  const { t } = useTranslation();

  return (
    <ChipRow label={t('common:category')}>
      <Chip raised={raised} label={t('common:all')} selected={!value} onPress={() => onChange(undefined)} />
      {[...new Set([...favourites, ...CUISINES])].map((category) => (
        <Chip
          key={category}
          raised={raised}
          label={t(`categories:${category}`)}
          icon={CATEGORY_ICONS[category]}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
