import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip.js';
import ChipRow from '../../components/ChipRow.js';
import ActionCard from '../../components/moderation/ActionCard.js';
import PagedList from '../../components/PagedList.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useModerate, useModerationLog } from '../../hooks/useModeration.js';
import { showToast } from '../../utils/toast.js';

const FILTERS = [undefined, 'hide', 'ban', 'dismiss'];

export default function ModerationLog() {
  const { t } = useTranslation();
  const { formatMoment } = useCityDates();
  const [filter, setFilter] = useState();
  const log = useModerationLog(filter);
  const moderate = useModerate({ onSuccess: ({ undoes }) => showToast(t(`moderation:undone.${undoes}`)) });

  return (
    <PagedList
      query={log}
      header={
        <ChipRow label={t('moderation:log.filter')}>
          {FILTERS.map((action) => (
            <Chip
              key={String(action)}
              label={action ? t(`moderation:done.${action}`) : t('common:all')}
              selected={action === filter}
              onPress={() => setFilter(action)}
            />
          ))}
        </ChipRow>
      }
      empty={{ icon: 'history', title: t('moderation:log.none'), message: t('moderation:log.hint') }}
      renderItem={({ item }) => (
        <ActionCard
          entry={item}
          when={formatMoment(item.createdAt)}
          busy={moderate.isPending}
          onUndo={() => moderate.mutate({ path: `actions/${item.id}/undo` })}
        />
      )}
    />
  );
}
