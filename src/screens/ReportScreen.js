import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner.js';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import LeaveGuard from '../forms/components/LeaveGuard.js';
import ReportForm, { reportFormSchema } from '../forms/ReportForm.js';
import { useReport } from '../hooks/useReport.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { joinFacts } from '../utils/format.js';
import { showToast } from '../utils/toast.js';

export default function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const report = useReport();
  const form = useSchemaForm(reportFormSchema, {
    defaultValues: { concern: null, details: '' },
    async onSubmit({ concern, details }) {
      const reason = joinFacts(t(`moderation:report.concerns.${concern}`), details);
      await report.mutateAsync({ targetType, targetId, reason });
      showToast(t('moderation:report.sent'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      scroll
      title={t(`moderation:report.titles.${targetType}`)}
      footer={<FormSubmit form={form} label={t('moderation:report.send')} />}
    >
      <ReportForm form={form} />
      <Banner icon="shield-account-outline" message={t('moderation:report.promise')} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
