import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner.js';
import Card from '../components/Card.js';
import ConfirmAction from '../components/ConfirmAction.js';
import EmptyState from '../components/EmptyState.js';
import Figures from '../components/Figures.js';
import ListRow from '../components/ListRow.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useBlock } from '../hooks/useBlocks.js';
import { useDiner } from '../hooks/useDiner.js';
import { useUserId } from '../hooks/useSession.js';

export default function DinerScreen({ route }) {
  const { t } = useTranslation();
  const query = useDiner(route.params.id);
  const isSelf = useUserId() === route.params.id;
  const isNotFound = query.error?.status === 404;
  const diner = query.data;

  if (!diner || isNotFound) {
    return (
      <Screen scroll title={t('safety:card.title')}>
        {isNotFound ? (
          <EmptyState icon="account-off-outline" title={t('safety:card.notFound')} />
        ) : (
          <QueryState query={query} cards={1} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      title={diner.nickname}
      subtitle={t('safety:card.since', { month: dayjs(diner.memberSince).format(t('safety:card.monthFormat')) })}
      header={
        <Figures
          figures={[
            { value: diner.reviewCount, label: t('safety:card.reviews', { count: diner.reviewCount }) },
            { value: diner.sharedMealCount, label: t('safety:card.meals', { count: diner.sharedMealCount }) },
          ]}
        />
      }
    >
      {!isSelf && <SafetyActions diner={diner} />}
      <Text variant="detail" align="center">
        {t('safety:card.private')}
      </Text>
    </Screen>
  );
}

function SafetyActions({ diner: { id, nickname, blocked } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useBlock({ quiet: true });
  const unblock = useBlock();

  return (
    <>
      {blocked && (
        <Banner
          tone="warning"
          icon="cancel"
          message={t('safety:block.done')}
          action={{ label: t('safety:block.undo'), onPress: () => unblock.mutate({ id, blocked: false }) }}
        />
      )}
      <Card>
        <ListRow
          icon="flag-outline"
          label={t('safety:report.diner', { nickname })}
          onPress={() => navigation.navigate('Report', { targetType: 'user', targetId: id })}
        />
        {!blocked && (
          <ConfirmAction
            danger
            as={ListRow}
            icon="cancel"
            label={t('safety:block.action', { nickname })}
            dialog={{
              danger: true,
              title: t('safety:block.title', { nickname }),
              message: t('safety:block.message'),
              confirmLabel: t('safety:block.confirm'),
            }}
            mutation={block}
            variables={{ id, blocked: true }}
          />
        )}
      </Card>
    </>
  );
}
