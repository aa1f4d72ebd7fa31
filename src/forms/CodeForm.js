import { CODE_DIGITS, codeSchema, SIGN_IN_MINUTES } from '@kinbite/rules/signIn';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Text from '../components/Text.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSendSignInMail, useSignIn } from '../hooks/useSignIn.js';
import { colors, fonts, space } from '../theme.js';
import FormSubmit from './components/FormSubmit.js';
import FormText from './components/FormText.js';

const schema = z.object({ code: codeSchema });

export default function CodeForm({ email, onStartOver }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const resend = useSendSignInMail();
  const form = useSchemaForm(schema, {
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }),
  });

  return (
    <>
      <View>
        <Text color={colors.muted} align="center">
          {t('auth:code.sent')}
        </Text>
        <Text variant="strong" align="center">
          {email}
        </Text>
      </View>
      <Text variant="detail" align="center">
        {t('auth:code.next', { minutes: SIGN_IN_MINUTES })}
      </Text>
      <FormText
        autoFocus
        form={form}
        name="code"
        label={t('auth:code.label', { digits: CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        inputStyle={styles.code}
      />
      <FormSubmit form={form} label={t('auth:signIn')} />
      {resend.isSuccess && <Banner message={t('auth:code.resent')} />}
      {resend.isError && <Banner tone="error" message={resend.error.message} />}
      <Button
        variant="outline"
        label={t('auth:code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(email, { onSuccess: () => form.reset() })}
      />
      <Button variant="plain" label={t('auth:code.otherAddress')} onPress={onStartOver} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: space.sm, textAlign: 'center' },
});
