import { useController } from 'react-hook-form';
import TextField from '../../components/TextField.js';

/** A TextField bound to the form's field `name`. */
export default function FormText({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      // iOS does not scroll a form to a multiline field that is itself scrollable, so the keyboard would cover it.
      scrollEnabled={!props.multiline}
      {...props}
    />
  );
}
