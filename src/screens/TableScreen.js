import { isUpcoming } from '@kinbite/rules/tableLifecycle';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import ChatButton from '../components/mates/ChatButton.js';
import FirstMealAdvice from '../components/mates/FirstMealAdvice.js';
import TableCard from '../components/mates/TableCard.js';
import TableUnavailable from '../components/mates/TableUnavailable.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import { useCityDates } from '../hooks/useCityDates.js';
import { useIsFirstMeal } from '../hooks/useDiner.js';
import { useUpdateApplication, useApplyToTable, useTable } from '../hooks/useTables.js';
import { canApply } from '../utils/tables.js';
import Applicants from './mates/Applicants.js';
import TableMembers from './mates/TableMembers.js';
import TableMenu from './mates/TableMenu.js';

export default function TableScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatMoment } = useCityDates();
  const { query, table, isUnavailable } = useTable(route.params.id);
  const isFirstMeal = useIsFirstMeal();

  if (!table) {
    return (
      <Screen scroll title={t('mates:table.title')}>
        {isUnavailable ? <TableUnavailable title={t('mates:table.unavailable')} /> : <QueryState query={query} />}
      </Screen>
    );
  }

  const applicationStatus = table.myApplication?.status;
  const isPending = applicationStatus === 'pending' && isUpcoming(table);

  return (
    <Screen
      scroll
      title={table.hosting ? t('mates:table.yours') : t('mates:table.of', { nickname: table.host.nickname })}
      footer={table.chat || isPending || canApply(table) ? <MainAction table={table} /> : null}
    >
      {table.hidden && <Banner tone="warning" message={t('mates:table.hidden')} />}
      {isPending && <Banner icon="timer-sand" message={t('mates:table.pending')} />}
      {applicationStatus === 'declined' && <Banner message={t('mates:table.declined')} />}
      <TableCard
        table={table}
        meetAtText={formatMoment(table.meetAt)}
        onPress={() => navigation.navigate('Restaurant', { id: table.restaurantId })}
      />
      {table.hosting && <Applicants table={table} />}
      <TableMembers table={table} />
      {isFirstMeal && isUpcoming(table) && !table.chat && <FirstMealAdvice />}
      <TableMenu table={table} />
    </Screen>
  );
}

function MainAction({ table }) {
  const { t } = useTranslation();
  const apply = useApplyToTable();
  const updateApplication = useUpdateApplication();
  const withdrawApplication = () => updateApplication.mutate({ id: table.myApplication.id, status: 'withdrawn' });

  if (table.chat) return <ChatButton fill icon="chat-outline" table={table} />;
  if (canApply(table)) {
    return <Button fill label={t('mates:apply')} busy={apply.isPending} onPress={() => apply.mutate(table.id)} />;
  }
  return (
    <Button
      fill
      variant="outline"
      label={t('mates:table.withdraw')}
      busy={updateApplication.isPending}
      onPress={withdrawApplication}
    />
  );
}
