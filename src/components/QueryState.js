import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';
import ProfilePrompt from './ProfilePrompt.js';
import Skeleton from './Skeleton.js';

/** Stands in for a query that has no data: its offline state, its error with Retry, or its skeleton. */
export default function QueryState({ query, cards }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState icon="cloud-off-outline" title={t('common:offline.title')} message={t('common:offline.message')} />
    );
  }
  if (query.error?.code === 'profile_required') return <ProfilePrompt />;
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common:error.title')}
        message={query.error.message}
        action={{ label: t('common:retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton cards={cards} />;
}
