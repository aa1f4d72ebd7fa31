import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';
import { joinFacts } from '../../utils/format.js';

/**
 * Lists the invalid fields among `labels`, which maps a field's name to its label. It is for fields that cannot take
 * focus, because a failed submit does not scroll to them.
 */
export default function MissingFieldsBanner({ form, labels }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const fields = joinFacts(...Object.keys(labels).map((name) => errors[name] && labels[name]));

  if (!fields) return null;
  return <Banner tone="warning" message={t('common:invalid.incomplete', { fields })} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
});
