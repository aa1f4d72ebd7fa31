import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme.js';
import Chip from '../Chip.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import SectionTitle from '../SectionTitle.js';
import FiltersDialog from './FiltersDialog.js';

/** The list title, the Filters button, and a removable chip for each filter that differs from its default. */
export default function ForYouHeading({ filters, onFilter }) {
  const { t } = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const activeFilters = Object.entries({
    notBeen: t('home:filters.notBeen'),
    company: filters.company === 'alone' ? t('home:filters.alone') : t('home:filters.together'),
    hideWouldNotReturn: t('home:filters.nothingHidden'),
  }).filter(([name]) => filters[name] !== undefined);

  return (
    <>
      <SectionTitle title={t('home:forYou')}>
        <IconButton
          icon="tune-variant"
          label={t('home:filters.title')}
          onPress={() => setDialogOpen(true)}
          style={styles.button}
        />
      </SectionTitle>
      {activeFilters.length > 0 && (
        <Row wrap>
          {activeFilters.map(([name, label]) => (
            <Chip
              key={name}
              selected
              role="button"
              icon="close"
              label={label}
              aria-label={t('home:filters.remove', { filter: label })}
              onPress={() => onFilter({ [name]: undefined })}
            />
          ))}
        </Row>
      )}
      <FiltersDialog
        visible={isDialogOpen}
        filters={filters}
        onFilter={onFilter}
        onClose={() => setDialogOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: -space.sm },
});
