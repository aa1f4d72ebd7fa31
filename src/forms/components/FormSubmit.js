import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';

/** The form's button, under the reason why sending failed when no one field is at fault. */
export default function FormSubmit({ form, ...button }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      {errors.root && <Banner tone="error" message={errors.root.message} style={styles.banner} />}
      <Button fill busy={isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
});
