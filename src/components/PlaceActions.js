import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { space } from '../theme.js';
import Button from './Button.js';

// Three fit on one line at 320 px. With larger text they wrap.
const NARROWEST = 88;

/** The action bar of Restaurant detail. */
export default function PlaceActions({ place }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { fontScale } = useWindowDimensions();
  const opening = (screen) => ({
    fill: true,
    style: { flexBasis: NARROWEST * fontScale, paddingHorizontal: space.xs },
    onPress: () => navigate(screen, { restaurantId: place.id }),
  });

  return (
    <>
      <Button label={t('reviews:quick.title')} aria-label={t('reviews:quick.write')} {...opening('QuickReview')} />
      <Button
        variant="outline"
        label={t('reviews:detailed.short')}
        aria-label={t('reviews:detailed.write')}
        {...opening('DetailedReview')}
      />
      {!place.closed && <Button variant="outline" label={t('reviews:place.findMate')} {...opening('NewTable')} />}
    </>
  );
}
