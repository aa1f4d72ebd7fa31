import { detailsOfPlace, noteSchema, placeDetailsSchema } from '@kinbite/rules/suggestions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import LeaveGuard from '../forms/components/LeaveGuard.js';
import MissingFieldsBanner from '../forms/components/MissingFieldsBanner.js';
import SuggestPlaceForm from '../forms/SuggestPlaceForm.js';
import { usePlace } from '../hooks/usePlace.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSuggest } from '../hooks/useSuggestions.js';
import { showToast } from '../utils/toast.js';

const formSchema = z.discriminatedUnion('kind', [
  placeDetailsSchema.extend({ kind: z.enum(['missing', 'wrong']) }),
  noteSchema.extend({ kind: z.enum(['closed', 'reopened']) }),
]);

/** Route params: the `restaurantId` of a place to correct, or the initial `name` of a place to add. */
export default function SuggestPlaceScreen({ route }) {
  const { t } = useTranslation();
  const { restaurantId, name = '' } = route.params ?? {};

  if (restaurantId) return <CorrectionEditor restaurantId={restaurantId} />;
  const defaultValues = { kind: 'missing', name, category: null, address: '', menu: '', position: null };
  return <SuggestionEditor title={t('suggestions:add')} defaultValues={defaultValues} />;
}

function CorrectionEditor({ restaurantId }) {
  const { t } = useTranslation();
  // usePlace's placeholder is a list item, which has no `menuKeywords`.
  const query = usePlace(restaurantId, { placeholderData: undefined });
  const place = query.data;

  if (!place) {
    return (
      <Screen scroll title={t('suggestions:correct')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const defaultValues = { kind: 'wrong', ...detailsOfPlace(place) };
  return <SuggestionEditor title={t('suggestions:correct')} place={place} defaultValues={defaultValues} />;
}

function SuggestionEditor({ title, place, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggest = useSuggest();
  const form = useSchemaForm(formSchema, {
    defaultValues: { ...defaultValues, note: '' },
    async onSubmit(suggestion) {
      await suggest.mutateAsync({ ...suggestion, restaurantId: place?.id });
      showToast(t('suggestions:sent'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      scroll
      title={title}
      subtitle={place?.name}
      footer={
        <>
          <MissingFieldsBanner
            form={form}
            labels={{ category: t('common:category'), position: t('suggestions:fields.position') }}
          />
          <FormSubmit form={form} label={t('suggestions:send')} />
        </>
      }
    >
      <SuggestPlaceForm form={form} place={place} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
