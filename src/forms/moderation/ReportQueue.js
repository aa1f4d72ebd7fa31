import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CaseCard from '../../components/moderation/CaseCard.js';
import PagedList from '../../components/PagedList.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useModerate, useReportQueue } from '../../hooks/useModeration.js';
import { showToast } from '../../utils/toast.js';
import BanDialog from './BanDialog.js';

const keyOf = (item) => item.targetId;

export default function ReportQueue() {
  const { t } = useTranslation();
  const { formatMoment } = useCityDates();
  const queue = useReportQueue();
  const [banning, setBanning] = useState(null);
  const moderate = useModerate({
    onSuccess: ({ action }) => showToast(t(`moderation:toasts.${action}`)),
    // Most likely another moderator was first.
    onError: (error) => error.isRefusal && queue.refetch(),
  });
  const act = (path, { targetType, targetId }) => moderate.mutate({ path, targetType, targetId });

  return (
    <>
      <PagedList
        query={queue}
        keyExtractor={keyOf}
        empty={{ icon: 'shield-check-outline', title: t('moderation:queue.none'), message: t('moderation:queue.hint') }}
        renderItem={({ item }) => (
          <CaseCard
            item={item}
            when={formatMoment(item.reportedAt)}
            busy={moderate.isPending}
            onDismiss={() => act('dismissals', item)}
            onHide={() => act('hides', item)}
            onBan={() => setBanning(item.author)}
          />
        )}
      />
      {banning && <BanDialog diner={banning} onClose={() => setBanning(null)} />}
    </>
  );
}
