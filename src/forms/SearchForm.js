import { querySchema } from '@kinbite/rules/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import IconButton from '../components/IconButton.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { colors, space } from '../theme.js';
import FormText from './components/FormText.js';

const schema = z.object({ query: querySchema });

export default function SearchForm({ query = '', autoFocus = !query, onSearch, onClear }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { values: { query }, onSubmit: (values) => onSearch(values.query) });

  function clear() {
    form.setFocus('query');
    form.setValue('query', '');
    onClear();
  }

  return (
    <FormText
      form={form}
      name="query"
      hideLabel
      label={t('search:field')}
      placeholder={t('search:field')}
      icon="magnify"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={form.submit}
      trailing={
        Boolean(form.watch('query')) && (
          <IconButton
            icon="close-circle"
            size={20}
            color={colors.muted}
            label={t('search:clear')}
            onPress={clear}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
