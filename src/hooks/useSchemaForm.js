import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * react-hook-form over a schema from the rules. `submit` hands valid values to `onSubmit`, and puts what that throws
 * beside the fields it names, or else above the form's FormSubmit.
 */
export function useSchemaForm(schema, { onSubmit, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const refused = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
      for (const [name, message] of refused) form.setError(name, { message });
      if (refused.length === 0) form.setError('root', { message: error.message });
    }
  });

  return { ...form, submit };
}
