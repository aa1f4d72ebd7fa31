import { LANGUAGES } from '@kinbite/rules/languages';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import RadioList from '../../components/RadioList.js';
import { useLanguageChoice } from '../../hooks/useLanguageChoice.js';

export default function LanguageChoice() {
  const { t } = useTranslation();
  const { choice, choose } = useLanguageChoice();
  const options = [
    { value: null, label: t('settings:language.phone') },
    ...LANGUAGES.map((lng) => ({ value: lng, label: t('settings:language.ownName', { lng }) })),
  ];

  return (
    <Card title={t('settings:language.title')}>
      <RadioList label={t('settings:language.title')} options={options} value={choice} onChange={choose} />
    </Card>
  );
}
