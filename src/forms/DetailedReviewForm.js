import { AXES } from '@kinbite/rules/match';
import { BODY_LENGTH } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../components/Card.js';
import Text from '../components/Text.js';
import AxisSlider from './components/AxisSlider.js';
import FormField from './components/FormField.js';
import FormText from './components/FormText.js';
import PhotoInput from './components/PhotoInput.js';
import QuickReviewForm from './QuickReviewForm.js';

/** `progress` is how far each photo's upload has come, by its uri. */
export default function DetailedReviewForm({ form, progress }) {
  const { t } = useTranslation();

  return (
    <>
      <QuickReviewForm form={form} />
      <Card title={t('reviews:form.axes')}>
        <Text variant="detail">{t('reviews:form.axesHint')}</Text>
        {AXES.map((axis) => (
          <FormField key={axis} form={form} name={`axes.${axis}`} as={AxisSlider} axis={axis} />
        ))}
      </Card>
      <Card title={t('reviews:form.body')}>
        <FormText
          hideLabel
          multiline
          form={form}
          name="body"
          label={t('reviews:form.body')}
          placeholder={t('reviews:form.bodyPlaceholder')}
          hint={t('reviews:form.bodyHint', BODY_LENGTH)}
          limit={BODY_LENGTH.max}
          inputStyle={styles.body}
        />
      </Card>
      <Card title={t('reviews:photos.title')}>
        <FormField form={form} name="photos" as={PhotoInput} progress={progress} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
});
