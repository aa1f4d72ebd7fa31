import { CUISINES } from '@kinbite/rules/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../utils/icons.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import ChipRow from '../ChipRow.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Dialog from '../Dialog.js';
import Row from '../Row.js';
import TileGrid from '../TileGrid.js';
import MeetingDatePicker from './MeetingDatePicker.js';

/** `onChange` receives `{ date }` or `{ category }`. An undefined value clears that filter. */
export default function BoardFilters({ date, category, dates, onChange }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const today = dates.dayOf(new Date());
  const isCustomDate = Boolean(date) && date !== today;
  const closeDialog = () => setOpenDialog(null);

  function applyFilter(filter) {
    onChange(filter);
    closeDialog();
  }

  return (
    <>
      <ChipRow role="group" label={t('mates:board.filters')}>
        <Chip
          role="checkbox"
          label={t('mates:board.anyDay')}
          selected={!date}
          onPress={() => applyFilter({ date: undefined })}
        />
        <Chip
          role="checkbox"
          label={t('common:date.today')}
          selected={date === today}
          onPress={() => applyFilter({ date: today })}
        />
        <Chip
          role="button"
          icon="calendar"
          label={isCustomDate ? dates.formatDay(date) : t('mates:date')}
          selected={isCustomDate}
          onPress={() => setOpenDialog('date')}
        />
        <Chip
          role="button"
          icon={CATEGORY_ICONS[category ?? 'other']}
          label={category ? t(`categories:${category}`) : t('common:category')}
          selected={Boolean(category)}
          onPress={() => setOpenDialog('category')}
        />
      </ChipRow>
      {openDialog === 'date' && (
        <DateDialog initialDate={date ?? today} dates={dates} onSelect={applyFilter} onClose={closeDialog} />
      )}
      {openDialog === 'category' && <CategoryDialog category={category} onSelect={applyFilter} onClose={closeDialog} />}
    </>
  );
}

function DateDialog({ initialDate, dates, onSelect, onClose }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);

  return (
    <ConfirmDialog
      visible
      title={t('mates:board.whichDay')}
      confirmLabel={t('mates:board.show')}
      onConfirm={() => onSelect({ date })}
      onClose={onClose}
    >
      <MeetingDatePicker value={date} dates={dates} onChange={setDate} />
    </ConfirmDialog>
  );
}

function CategoryDialog({ category, onSelect, onClose }) {
  const { t } = useTranslation();
  const tiles = CUISINES.map((cuisine) => ({
    label: t(`categories:${cuisine}`),
    icon: CATEGORY_ICONS[cuisine],
    selected: cuisine === category,
    onPress: () => onSelect({ category: cuisine }),
  }));

  return (
    <Dialog visible title={t('common:category')} onClose={onClose}>
      <TileGrid role="radiogroup" label={t('common:category')} tiles={tiles} />
      <Row wrap>
        <Button fill variant="outline" label={t('common:cancel')} onPress={onClose} />
        <Button fill label={t('common:all')} onPress={() => onSelect({ category: undefined })} />
      </Row>
    </Dialog>
  );
}
