import { AXES, SCALE } from '@kinbite/rules/match';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme.js';
import { photosOf } from '../../utils/reviews.js';
import Meter from '../Meter.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import PhotoStrip from './PhotoStrip.js';

const FOLDED = { lines: 6, length: 320 };

export default function ReviewDetails({ review }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const { axes, body } = review;
  const photos = photosOf(review);
  const isLong = body.length > FOLDED.length || body.split('\n').length > FOLDED.lines;

  return (
    <>
      <Text numberOfLines={isLong && !unfolded ? FOLDED.lines : undefined}>{body}</Text>
      {isLong && (
        <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.fold}>
          <Text variant="label" color={colors.navy}>
            {unfolded ? t('reviews:readLess') : t('reviews:readMore')}
          </Text>
        </Touchable>
      )}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <Row gap={space.md} style={styles.axes}>
        {AXES.map((axis) => (
          <View key={axis} accessible style={styles.fill}>
            <Text variant="caption">{t(`common:axes.${axis}.name`)}</Text>
            <Row gap={6}>
              <Meter share={axes[axis] / SCALE.max} color={colors.teal} style={styles.fill} />
              <Text variant="badge">{axes[axis]}</Text>
            </Row>
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', marginVertical: -space.sm },
  axes: { alignItems: 'flex-end', marginTop: space.xs },
  fill: { flex: 1 },
});
