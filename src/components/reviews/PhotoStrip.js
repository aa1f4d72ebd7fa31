import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme.js';
import Icon from '../Icon.js';
import Photo from '../Photo.js';
import Row from '../Row.js';
import Touchable from '../Touchable.js';
import PhotoViewer from './PhotoViewer.js';

export const THUMBNAIL = { width: 76, height: 76, alignItems: 'center', borderRadius: radius.control };

/** Thumbnails that open the full-screen viewer. `overlay(photo, index)` lies over each, and the children follow. */
export default function PhotoStrip({ photos, overlay, children }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);

  return (
    <>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={index}>
            <Touchable
              aria-label={t('reviews:photos.position', { number: index + 1, total: photos.length })}
              onPress={() => setOpened(index)}
              style={styles.thumbnail}
            >
              <Icon name="image-outline" size={28} color={colors.outline} />
              <Photo photo={photo} style={StyleSheet.absoluteFill} />
            </Touchable>
            {overlay?.(photo, index)}
          </View>
        ))}
        {children}
      </Row>
      {opened !== null && <PhotoViewer photos={photos} firstIndex={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...THUMBNAIL, overflow: 'hidden', backgroundColor: colors.tint },
});
