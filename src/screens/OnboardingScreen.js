import { profileSchema } from '@kinbite/rules/profile';
import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import ProfileForm from '../forms/ProfileForm.js';
import { useDraft } from '../hooks/useDraft.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSaveProfile } from '../hooks/useTasteProfile.js';

const BLANK_PROFILE = { sweetSalty: 3, spicySalty: 3, moist: 3, categories: [], nickname: '' };

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useSchemaForm(profileSchema, {
    defaultValues: BLANK_PROFILE,
    async onSubmit(profile) {
      await saveProfile.mutateAsync(profile);
      discardDraft();
      navigation.popTo('Tabs', { screen: 'Home' });
    },
  });
  const discardDraft = useDraft(form, 'onboarding');

  return (
    <Screen
      scroll
      title={t('auth:onboarding.title')}
      subtitle={t('auth:onboarding.subtitle')}
      footer={<FormSubmit form={form} label={t('auth:onboarding.save')} />}
    >
      <ProfileForm form={form} />
    </Screen>
  );
}
