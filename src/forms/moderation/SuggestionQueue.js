import { useTranslation } from 'react-i18next';
import SuggestionCard from '../../components/moderation/SuggestionCard.js';
import PagedList from '../../components/PagedList.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useDecideSuggestion, useSuggestionQueue } from '../../hooks/useSuggestions.js';

export default function SuggestionQueue() {
  const { t } = useTranslation();
  const { formatMoment } = useCityDates();
  const queue = useSuggestionQueue();
  const decideSuggestion = useDecideSuggestion({
    // The server rejects a decision when another moderator has already made one.
    onError: (error) => error.isRefusal && queue.refetch(),
  });

  return (
    <PagedList
      query={queue}
      empty={{ icon: 'store-check-outline', title: t('suggestions:queue.none'), message: t('suggestions:queue.hint') }}
      renderItem={({ item }) => (
        <SuggestionCard
          // Resets the card's state when FlashList recycles it for another suggestion.
          key={item.id}
          suggestion={item}
          sentAtText={formatMoment(item.createdAt)}
          busy={decideSuggestion.isPending}
          onDecide={(status) => decideSuggestion.mutate({ id: item.id, status })}
        />
      )}
    />
  );
}
