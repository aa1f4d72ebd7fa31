import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme.js';
import { REVIEW_SCREENS } from '../../utils/reviews.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import DiscardDraftDialog from '../DiscardDraftDialog.js';
import Row from '../Row.js';
import Text from '../Text.js';

/** A write that the server refused, with the reason. `draft` is an item of `useRefusedDrafts`. */
export default function RefusedDraftCard({ draft: { name, values, refusal, discard } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isConfirming, setConfirming] = useState(false);
  const { message, type, restaurant, kind, visitId } = refusal;
  const excerpt = values?.line || values?.body;

  const openDraft = () => navigate(REVIEW_SCREENS[kind], { restaurantId: restaurant.id, visitId, draftName: name });

  return (
    <Card testID="refused-draft-card" stripe={colors.coral} title={restaurant.name}>
      <Row wrap>
        <Badge color={colors.coral} label={t('pedia:refused.badge')} />
        <Text variant="detail">{t(`pedia:refused.types.${type}`)}</Text>
      </Row>
      {Boolean(excerpt) && <Text numberOfLines={2}>{excerpt}</Text>}
      <Text variant="label" color={colors.deepCoral}>
        {message}
      </Text>
      {values ? (
        <Row wrap>
          <Button fill variant="outline" label={t('reviews:draft.discard')} onPress={() => setConfirming(true)} />
          <Button fill label={t('pedia:refused.open')} onPress={openDraft} />
        </Row>
      ) : (
        <Button variant="outline" label={t('pedia:refused.dismiss')} onPress={discard} />
      )}
      <DiscardDraftDialog visible={isConfirming} onConfirm={discard} onClose={() => setConfirming(false)} />
    </Card>
  );
}
