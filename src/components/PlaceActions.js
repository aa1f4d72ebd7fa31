import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme.js';
import { useLayout } from '../utils/useLayout.js';
import Button from './Button.js';

/** The action bar of Restaurant detail. */
export default function PlaceActions({ place }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCompact } = useLayout();
  const getButtonProps = (screen) => ({
    fill: true,
    textVariant: isCompact ? 'label' : 'strong',
    style: styles.button,
    onPress: () => navigate(screen, { restaurantId: place.id }),
  });

  return (
    <>
      <Button
        label={t('reviews:quick.title')}
        aria-label={t('reviews:quick.write')}
        {...getButtonProps('QuickReview')}
      />
      <Button
        variant="outline"
        label={t('reviews:detailed.short')}
        aria-label={t('reviews:detailed.write')}
        {...getButtonProps('DetailedReview')}
      />
      {!place.closed && (
        <Button variant="outline" label={t('reviews:place.findMate')} {...getButtonProps('NewTable')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Three fit on one line at 320 px. With larger text they wrap.
  button: { paddingHorizontal: space.xs },
});
