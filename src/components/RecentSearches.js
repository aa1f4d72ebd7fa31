import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../theme.js';
import Button from './Button.js';
import Card from './Card.js';
import IconButton from './IconButton.js';
import ListRow from './ListRow.js';
import Row from './Row.js';
import SectionTitle from './SectionTitle.js';

export default function RecentSearches({ searches, onSearch, onForget, onForgetAll }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('search:recent.title')}>
        <Button variant="plain" label={t('search:recent.forgetAll')} onPress={() => onForgetAll()} />
      </SectionTitle>
      <Card>
        {searches.map((search) => (
          <Row key={search.id}>
            <ListRow
              icon="history"
              label={search.query}
              trailing={false}
              onPress={() => onSearch(search.query)}
              style={styles.search}
            />
            <IconButton
              icon="close"
              size={20}
              color={colors.muted}
              label={t('search:recent.forget', { query: search.query })}
              onPress={() => onForget(search)}
              style={styles.forget}
            />
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  forget: { marginRight: -space.sm },
});
