import { profileSchema } from '@kinbite/rules/profile';
import { useTranslation } from 'react-i18next';
import MissingProfile from '../components/MissingProfile.js';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import LeaveGuard from '../forms/components/LeaveGuard.js';
import ProfileForm from '../forms/ProfileForm.js';
import { useMe } from '../hooks/useMe.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSaveProfile } from '../hooks/useTasteProfile.js';
import { showToast } from '../utils/toast.js';

export default function EditTasteScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();

  if (!me.data?.profile) return <MissingProfile title={t('taste:edit')} query={me} />;
  return <TasteEditor me={me.data} onSaved={navigation.goBack} />;
}

function TasteEditor({ me: { nickname, profile }, onSaved }) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const { sweetSalty, spicySalty, moist, categories } = profile;
  const form = useSchemaForm(profileSchema, {
    defaultValues: { sweetSalty, spicySalty, moist, categories, nickname },
    async onSubmit(values) {
      await saveProfile.mutateAsync(values);
      showToast(t('taste:saved'));
      onSaved();
    },
  });

  return (
    <Screen scroll title={t('taste:edit')} footer={<FormSubmit form={form} label={t('taste:save')} />}>
      <ProfileForm form={form} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
