import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';
import Icon from '../Icon.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

export default function LikeButton({ review, onToggle }) {
  const { t } = useTranslation();
  const { liked, likeCount } = review;
  const color = liked ? colors.deepCoral : colors.navy;

  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      aria-label={t('reviews:like', { total: likeCount })}
      onPress={() => onToggle(review)}
      style={styles.button}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} color={color} />
      {likeCount > 0 && (
        <Text variant="label" color={color}>
          {likeCount}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
