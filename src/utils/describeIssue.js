import i18next from 'i18next';

/** The zod error map: what is wrong with a field, in the diner's language. */
export function describeIssue({ code, origin, format, input, minimum, maximum, exact }) {
  if (input == null) return i18next.t('common:invalid.choose');
  if (input === '') return i18next.t('common:invalid.required');
  if (format === 'email') return i18next.t('common:invalid.email');
  if (origin === 'string') {
    if (exact) return i18next.t('common:invalid.length', { length: minimum ?? maximum });
    if (code === 'too_small') return i18next.t('common:invalid.tooShort', { minimum });
    if (code === 'too_big') return i18next.t('common:invalid.tooLong', { maximum });
  }
  if (origin === 'array') {
    if (code === 'too_small') return i18next.t('common:invalid.tooFew', { minimum });
    if (code === 'too_big') return i18next.t('common:invalid.tooMany', { maximum });
  }
  return i18next.t('common:invalid.other');
}
