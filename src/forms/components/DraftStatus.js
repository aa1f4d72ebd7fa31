import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import DiscardDraftDialog from '../../components/DiscardDraftDialog.js';
import Row from '../../components/Row.js';
import Text from '../../components/Text.js';
import { useHasDraft } from '../../hooks/useDraft.js';

/** Shows that `form` has a stored draft, with a button that resets the form and calls `onDiscard`. */
export default function DraftStatus({ form, draftName, onDiscard }) {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(draftName);
  const [isConfirming, setConfirming] = useState(false);
  if (!hasDraft) return null;

  function discardDraft() {
    setConfirming(false);
    form.reset();
    onDiscard();
  }

  return (
    <Row>
      <Text fill variant="detail">
        {t('reviews:draft.saved')}
      </Text>
      <Button variant="plain" label={t('reviews:draft.discard')} onPress={() => setConfirming(true)} />
      <DiscardDraftDialog visible={isConfirming} onConfirm={discardDraft} onClose={() => setConfirming(false)} />
    </Row>
  );
}
