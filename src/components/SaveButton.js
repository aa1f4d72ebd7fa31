import { useTranslation } from 'react-i18next';
import IconButton from './IconButton.js';

export default function SaveButton({ place, onToggle }) {
  const { t } = useTranslation();

  return (
    <IconButton
      role="checkbox"
      aria-checked={Boolean(place.saved)}
      icon={place.saved ? 'bookmark' : 'bookmark-outline'}
      label={t('common:place.save', { name: place.name })}
      onPress={() => onToggle(place)}
    />
  );
}
