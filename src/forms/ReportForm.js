import { REASON_LENGTH } from '@kinbite/rules/reports';
import { typedText } from '@kinbite/rules/text';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Card from '../components/Card.js';
import RadioList from '../components/RadioList.js';
import FormField from './components/FormField.js';
import FormText from './components/FormText.js';

const CONCERNS = ['spam', 'abuse', 'explicit', 'false', 'unsafe', 'other'];
// The reason that is sent starts with the concern's name.
const DETAILS_LENGTH = { max: REASON_LENGTH.max - 100 };

export const reportFormSchema = z.object({ concern: z.enum(CONCERNS), details: typedText(DETAILS_LENGTH) });

export default function ReportForm({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <Card title={t('moderation:report.concern')}>
        <FormField
          form={form}
          name="concern"
          as={RadioList}
          label={t('moderation:report.concern')}
          options={CONCERNS.map((value) => ({ value, label: t(`moderation:report.concerns.${value}`) }))}
        />
      </Card>
      <Card>
        <FormText
          multiline
          form={form}
          name="details"
          label={t('moderation:report.details')}
          hint={t('moderation:report.optional')}
          limit={DETAILS_LENGTH.max}
        />
      </Card>
    </>
  );
}
