import { LINE_LENGTH } from '@kinbite/rules/reviews';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card.js';
import Segmented from '../components/Segmented.js';
import StarInput from '../components/StarInput.js';
import Text from '../components/Text.js';
import CompanyInput from './components/CompanyInput.js';
import FormField from './components/FormField.js';
import FormText from './components/FormText.js';

/** The fields of `quickReviewSchema`. */
export default function QuickReviewForm({ form }) {
  const { t } = useTranslation();
  const tasteScore = useWatch({ control: form.control, name: 'tasteScore' });

  return (
    <>
      <Card title={t('reviews:form.revisit')}>
        <FormField
          form={form}
          name="revisit"
          as={Segmented}
          role="radiogroup"
          label={t('reviews:form.revisit')}
          options={[
            { value: true, label: t('reviews:form.yes'), icon: 'thumb-up-outline' },
            { value: false, label: t('reviews:form.no'), icon: 'thumb-down-outline' },
          ]}
        />
      </Card>
      <Card title={t('reviews:form.score')}>
        <FormField form={form} name="tasteScore" as={StarInput} label={t('reviews:form.score')} />
        <Text variant="detail" align="center">
          {tasteScore ? t(`reviews:form.scores.${tasteScore}`) : t('reviews:form.tapStar')}
        </Text>
      </Card>
      <Card title={t('reviews:form.line')}>
        <FormText
          hideLabel
          form={form}
          name="line"
          label={t('reviews:form.line')}
          placeholder={t('reviews:form.linePlaceholder')}
          hint={t('reviews:form.optional')}
          limit={LINE_LENGTH.max}
          returnKeyType="done"
        />
      </Card>
      <Card title={t('reviews:form.company')}>
        <FormField form={form} name="company" as={CompanyInput} />
        <Text variant="caption">{t('reviews:form.optional')}</Text>
      </Card>
    </>
  );
}
