import { emailSchema } from '@kinbite/rules/signIn';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSendSignInMail } from '../hooks/useSignIn.js';
import FormSubmit from './components/FormSubmit.js';
import FormText from './components/FormText.js';

const schema = z.object({ email: emailSchema });

export default function EmailForm({ onSent }) {
  const { t } = useTranslation();
  const sendMail = useSendSignInMail();
  const form = useSchemaForm(schema, {
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await sendMail.mutateAsync(email);
      onSent(email);
    },
  });

  return (
    <>
      <FormText
        form={form}
        name="email"
        label={t('auth:email.label')}
        placeholder={t('auth:email.placeholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label={t('auth:email.send')} />
    </>
  );
}
