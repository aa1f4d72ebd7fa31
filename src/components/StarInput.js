import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme.js';
import { SCORES, starLook } from '../utils/stars.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

export default function StarInput({ label, value, onChange }) {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={label} gap={space.xs} style={styles.stars}>
      {SCORES.map((score) => (
        <IconButton
          key={score}
          role="radio"
          aria-checked={score === value}
          label={t('common:stars', { count: score })}
          size={48}
          onPress={() => onChange(score)}
          {...starLook(score, value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
});
