import { MAX_PHOTOS } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import Meter from '../../components/Meter.js';
import PhotoStrip, { THUMBNAIL } from '../../components/reviews/PhotoStrip.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { usePickPhotos } from '../../hooks/usePickPhotos.js';
import { colors, radius, space } from '../../theme.js';

export default function PhotoInput({ value: photos, onChange, progress }) {
  const { t } = useTranslation();
  const { mutate: pick, isPending: isPicking } = usePickPhotos(photos, onChange);

  function overlay(photo, index) {
    const number = index + 1;
    const share = progress[photo.uri];
    if (share !== undefined) {
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('reviews:photos.sending', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * share)}
          style={[StyleSheet.absoluteFill, styles.sending]}
        >
          <Meter share={share} />
        </View>
      );
    }
    return (
      <Touchable
        aria-label={t('reviews:photos.remove', { number })}
        disabled={isPicking}
        onPress={() => onChange(photos.filter((other) => other !== photo))}
        style={styles.remove}
      >
        <View style={styles.disc}>
          <Icon name="close" size={16} color={colors.white} />
        </View>
      </Touchable>
    );
  }

  return (
    <PhotoStrip photos={photos} overlay={overlay}>
      {photos.length < MAX_PHOTOS && (
        <Touchable
          aria-label={t('reviews:photos.add')}
          aria-busy={isPicking}
          disabled={isPicking}
          onPress={() => pick()}
          style={styles.add}
        >
          {isPicking ? <ActivityIndicator aria-hidden color={colors.navy} /> : <Icon name="image-plus" size={26} />}
          <Text variant="badge" color={colors.navy}>{`${photos.length}/${MAX_PHOTOS}`}</Text>
        </Touchable>
      )}
    </PhotoStrip>
  );
}

const styles = StyleSheet.create({
  add: { ...THUMBNAIL, gap: 2, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.navy },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', justifyContent: 'flex-start' },
  disc: { margin: space.xs, padding: space.xs, borderRadius: space.md, backgroundColor: colors.text },
  sending: { justifyContent: 'center', padding: space.sm, borderRadius: radius.control, backgroundColor: colors.scrim },
});
