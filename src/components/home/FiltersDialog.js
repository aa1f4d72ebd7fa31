import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import RadioList from '../RadioList.js';
import SwitchRow from '../SwitchRow.js';
import Text from '../Text.js';

export default function FiltersDialog({ visible, filters, onFilter, onClose }) {
  const { t } = useTranslation();

  return (
    <Dialog visible={visible} title={t('home:filters.title')} onClose={onClose}>
      <SwitchRow
        label={t('home:filters.notBeen')}
        value={Boolean(filters.notBeen)}
        onChange={(isOn) => onFilter({ notBeen: isOn ? true : undefined })}
      />
      <SwitchRow
        label={t('home:filters.hideWouldNotReturn')}
        value={filters.hideWouldNotReturn !== false}
        onChange={(isOn) => onFilter({ hideWouldNotReturn: isOn ? undefined : false })}
      />
      <Text variant="strong">{t('home:filters.company')}</Text>
      <RadioList
        label={t('home:filters.company')}
        options={[
          { value: undefined, label: t('home:filters.either') },
          { value: 'alone', label: t('home:filters.alone') },
          { value: 'together', label: t('home:filters.together') },
        ]}
        value={filters.company}
        onChange={(company) => onFilter({ company })}
      />
      <Button label={t('home:done')} onPress={onClose} />
    </Dialog>
  );
}
