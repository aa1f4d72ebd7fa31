import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';

/** Names a suggestion's missing category or position. Neither can take focus, so their errors may be off screen. */
export default function MissingFieldsBanner({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const labels = [errors.category && t('common:category'), errors.position && t('suggestions:fields.position')];
  const fields = labels.filter(Boolean).join(', ');

  if (!fields) return null;
  return <Banner tone="warning" message={t('suggestions:form.incomplete', { fields })} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
});
