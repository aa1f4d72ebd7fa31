import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import ListRow from '../components/ListRow.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import { useBlock, useBlockedDiners } from '../hooks/useBlocks.js';
import { useCityDates } from '../hooks/useCityDates.js';
import { colors } from '../theme.js';

export default function BlockedDinersScreen() {
  const { t } = useTranslation();
  const { dayOf, formatDay } = useCityDates();
  const diners = useBlockedDiners();
  const block = useBlock();

  const renderDiner = ({ item: { id, nickname, blockedAt } }) => (
    <Card stripe={colors.grey}>
      <ListRow
        label={nickname}
        detail={formatDay(dayOf(blockedAt))}
        trailing={
          <Button
            variant="outline"
            label={t('settings:blocked.unblock')}
            aria-label={t('settings:blocked.unblockNamed', { nickname })}
            busy={block.isPending && block.variables.id === id}
            onPress={() => block.mutate({ id, blocked: false })}
          />
        }
      />
    </Card>
  );

  return (
    <Screen title={t('settings:blocked.title')}>
      <PagedList
        query={diners}
        renderItem={renderDiner}
        empty={{
          icon: 'account-cancel-outline',
          title: t('settings:blocked.none'),
          message: t('settings:blocked.how'),
        }}
      />
    </Screen>
  );
}
