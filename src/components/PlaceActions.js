import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';

/** The action bar of Restaurant detail. */
export default function PlaceActions({ place }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const opening = (screen) => () => navigate(screen, { restaurantId: place.id });

  return (
    <>
      <Button
        fill
        label={t('reviews:quick.title')}
        aria-label={t('reviews:quick.write')}
        onPress={opening('QuickReview')}
      />
      <Button
        fill
        variant="outline"
        label={t('reviews:detailed.short')}
        aria-label={t('reviews:detailed.write')}
        onPress={opening('DetailedReview')}
      />
      {!place.closed && (
        <Button fill variant="outline" label={t('reviews:place.findMate')} onPress={opening('NewTable')} />
      )}
    </>
  );
}
