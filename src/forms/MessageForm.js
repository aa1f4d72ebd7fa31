import { MESSAGE_LENGTH, messageSchema } from '@kinbite/rules/mates';
import { countCharacters } from '@kinbite/rules/text';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import IconButton from '../components/IconButton.js';
import TextField from '../components/TextField.js';
import { useDraft } from '../hooks/useDraft.js';
import { colors, radius, sizes } from '../theme.js';

const COUNTER_THRESHOLD = 0.8 * MESSAGE_LENGTH.max;

export default function MessageForm({ draftName, disabled, onSend }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const { value: text, onChange: setText } = useController({ control: form.control, name: 'text' }).field;
  const discardDraft = useDraft(form, draftName);
  const [remountCount, setRemountCount] = useState(0);
  const validation = messageSchema.safeParse({ text });

  function sendMessage() {
    onSend(validation.data.text);
    setText('');
    discardDraft();
    // Only Android ends the IME composition on an empty value. Elsewhere the input is remounted, so that a composing
    // Hangul syllable or a pending autocorrection cannot carry over into the next message.
    if (Platform.OS !== 'android') setRemountCount(remountCount + 1);
  }

  return (
    <>
      <TextField
        key={remountCount}
        autoFocus={remountCount > 0}
        hideLabel
        multiline
        label={t('mates:chat.message')}
        placeholder={t('mates:chat.message')}
        value={text}
        limit={countCharacters(text) > COUNTER_THRESHOLD ? MESSAGE_LENGTH.max : undefined}
        readOnly={disabled}
        aria-disabled={disabled}
        onChangeText={setText}
        style={styles.field}
        inputStyle={styles.input}
      />
      <IconButton
        icon="send"
        color={colors.white}
        label={t('mates:chat.send')}
        disabled={disabled || !validation.success}
        onPress={sendMessage}
        style={styles.sendButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: sizes.target, maxHeight: 3 * sizes.target, paddingVertical: 11 },
  sendButton: {
    alignSelf: 'flex-start',
    width: 48,
    height: 48,
    borderRadius: radius.control,
    backgroundColor: colors.navy,
  },
});
