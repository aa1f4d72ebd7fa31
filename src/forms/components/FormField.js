import { useController } from 'react-hook-form';
import FieldError from '../../components/FieldError.js';

/** Binds `as`, any component that takes `value` and `onChange`, to the form's field `name`. */
export default function FormField({ form, name, as: Input, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <>
      <Input value={field.value} onChange={field.onChange} {...props} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
