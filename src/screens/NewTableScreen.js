import { SEATS } from '@kinbite/rules/mates';
import { useTranslation } from 'react-i18next';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import DraftStatus from '../forms/components/DraftStatus.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import MissingFieldsBanner from '../forms/components/MissingFieldsBanner.js';
import TableForm from '../forms/TableForm.js';
import { useCity } from '../hooks/useCity.js';
import { useDraft } from '../hooks/useDraft.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { usePostTable } from '../hooks/useTables.js';
import { createTableFormSchema, getDefaultMeetAt } from '../utils/tableForm.js';
import { showToast } from '../utils/toast.js';
import ExistingTables from './mates/ExistingTables.js';

export default function NewTableScreen({ navigation, route }) {
  const { t } = useTranslation();
  const city = useCity();

  if (!city.data) {
    return (
      <Screen scroll title={t('mates:form.title')}>
        <QueryState query={city} />
      </Screen>
    );
  }
  return (
    <NewTable
      city={city.data}
      restaurantId={route.params?.restaurantId}
      onPosted={({ id }) => navigation.replace('Table', { id })}
    />
  );
}

/** `restaurantId` is null when the form is opened from the board. */
function NewTable({ city, restaurantId = null, onPosted }) {
  const { t } = useTranslation();
  const postTable = usePostTable();
  const form = useSchemaForm(createTableFormSchema(city.timeZone), {
    defaultValues: { restaurantId, meetAt: getDefaultMeetAt(city.timeZone), seats: SEATS.min, note: '' },
    async onSubmit(values) {
      const table = await postTable.mutateAsync(values);
      discardDraft();
      showToast(t('mates:form.posted'));
      onPosted(table);
    },
  });
  const draftName = `table/${restaurantId ?? 'board'}`;
  const discardDraft = useDraft(form, draftName);

  return (
    <Screen
      scroll
      title={t('mates:form.title')}
      footer={
        <>
          <MissingFieldsBanner
            form={form}
            labels={{ restaurantId: t('mates:form.where'), meetAt: t('mates:form.when') }}
          />
          <FormSubmit form={form} label={t('mates:form.post')} />
        </>
      }
    >
      {restaurantId && <ExistingTables restaurantId={restaurantId} />}
      <TableForm form={form} cityName={city.name} isPlaceReadOnly={Boolean(restaurantId)} />
      <DraftStatus form={form} draftName={draftName} onDiscard={discardDraft} />
    </Screen>
  );
}
