import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme.js';
import { useAnnouncement } from '../../utils/useAnnouncement.js';
import IconButton from '../IconButton.js';
import Photo from '../Photo.js';
import Row from '../Row.js';
import Text from '../Text.js';

const CONTROL = { color: colors.white, size: 30 };

export default function PhotoViewer({ photos, firstIndex, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(firstIndex);

  const scrollToIndex = (index) => pagerRef.current.scrollTo({ x: index * width, animated: false });
  const getPhotoLabel = (index) => t('reviews:photos.position', { number: index + 1, total: photos.length });
  useAnnouncement(getPhotoLabel(currentIndex));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={t('reviews:photos.title')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToIndex(currentIndex)}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, index) => (
            <Photo key={index} whole photo={photo} label={getPhotoLabel(index)} style={{ width, height }} />
          ))}
        </ScrollView>
        <IconButton
          {...CONTROL}
          icon="close"
          label={t('reviews:photos.close')}
          onPress={onClose}
          style={[styles.float, { top, right: 0 }]}
        />
        {photos.length > 1 && (
          <Row style={[styles.float, { bottom }]}>
            <IconButton
              {...CONTROL}
              icon="chevron-left"
              label={t('reviews:photos.previous')}
              disabled={currentIndex <= 0}
              onPress={() => scrollToIndex(currentIndex - 1)}
            />
            <Text variant="label" color={colors.white}>
              {getPhotoLabel(currentIndex)}
            </Text>
            <IconButton
              {...CONTROL}
              icon="chevron-right"
              label={t('reviews:photos.next')}
              disabled={currentIndex >= photos.length - 1}
              onPress={() => scrollToIndex(currentIndex + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  float: {
    position: 'absolute',
    alignSelf: 'center',
    margin: space.lg,
    borderRadius: space.xl,
    backgroundColor: colors.text,
  },
});
