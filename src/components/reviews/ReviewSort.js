import { REVIEW_SORTS } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme.js';
import RadioList from '../RadioList.js';

export default function ReviewSort({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <RadioList
      horizontal
      label={t('reviews:sort.label')}
      options={REVIEW_SORTS.map((sort) => ({ value: sort, label: t(`reviews:sort.${sort}`) }))}
      value={value}
      onChange={onChange}
      style={styles.sorts}
    />
  );
}

const styles = StyleSheet.create({
  sorts: { marginTop: -10, marginBottom: -space.sm, paddingHorizontal: space.sm },
});
