import { SUGGESTION_LENGTHS } from '@kinbite/rules/suggestions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card.js';
import Segmented from '../components/Segmented.js';
import Text from '../components/Text.js';
import CategoryGrid from './components/CategoryGrid.js';
import FormField from './components/FormField.js';
import FormPosition from './components/FormPosition.js';
import FormText from './components/FormText.js';

/** The fields of a missing place, or of a correction when `place` is given. */
export default function SuggestPlaceForm({ form, place }) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const getTextProps = (name) => ({ form, name, limit: SUGGESTION_LENGTHS[name] });
  const toOption = (value) => ({ value, label: t(`suggestions:kinds.${value}`) });

  return (
    <>
      {place && (
        <Card title={t('suggestions:form.problem')}>
          <FormField
            form={form}
            name="kind"
            as={Segmented}
            role="radiogroup"
            label={t('suggestions:form.problem')}
            options={[toOption('wrong'), toOption(place.closed ? 'reopened' : 'closed')]}
          />
          {kind === 'closed' && <Text variant="detail">{t('suggestions:form.closedHint')}</Text>}
        </Card>
      )}
      {(kind === 'missing' || kind === 'wrong') && (
        <>
          <Card>
            <FormText {...getTextProps('name')} label={t('suggestions:fields.name')} autoCapitalize="words" />
            <FormText
              {...getTextProps('menu')}
              label={t('suggestions:fields.menu')}
              hint={t('suggestions:form.menuHint')}
            />
          </Card>
          <Card title={t('common:category')}>
            <FormField single form={form} name="category" as={CategoryGrid} label={t('common:category')} />
          </Card>
          <Card title={t('suggestions:form.where')}>
            <FormPosition form={form} name="position" />
            <FormText
              {...getTextProps('address')}
              label={t('suggestions:fields.address')}
              hint={t('suggestions:form.optional')}
            />
          </Card>
        </>
      )}
      <Card>
        <FormText
          multiline
          {...getTextProps('note')}
          label={t('suggestions:form.note')}
          hint={t('suggestions:form.noteHint')}
        />
      </Card>
    </>
  );
}
