import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Banner from '../Banner.js';
import Text from '../Text.js';

/** The status of `query`: loading, failed, empty, complete with `count` places, or partial. */
export default function PinStatus({ query, count, emptyMessage, partialMessage }) {
  const { t } = useTranslation();
  const isLoading = query.isPending || query.isPlaceholderData;

  if (query.isError && !query.isFetching) {
    const retry = { label: t('common:retry'), onPress: () => query.refetch() };
    return <Banner tone="warning" message={query.error.message} action={retry} style={styles.error} />;
  }

  function getMessage() {
    if (isLoading) return query.isPaused ? t('map:status.offline') : t('map:status.loading');
    if (count === 0) return emptyMessage;
    return query.hasNextPage ? partialMessage : t('map:status.all', { count });
  }

  return (
    <Text role="status" variant="badge" color={colors.navy} align="center" style={styles.pill}>
      {joinFacts(query.data?.pages[0].fallback && t('search:fallback'), getMessage())}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%', ...shadows.card },
  pill: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
