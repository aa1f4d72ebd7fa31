import { REVIEW_SORTS } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

export default function ReviewSort({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Row wrap role="radiogroup" aria-label={t('reviews:sort.label')} gap={0} style={styles.sorts}>
      {REVIEW_SORTS.map((sort) => {
        const chosen = sort === value;
        const color = chosen ? colors.navy : colors.muted;
        return (
          <Touchable key={sort} role="radio" aria-checked={chosen} onPress={() => onChange(sort)} style={styles.sort}>
            <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} size={18} color={color} />
            <Text variant="label" color={color}>
              {t(`reviews:sort.${sort}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  sorts: { marginTop: -10, marginBottom: -6 },
  sort: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.sm },
});
