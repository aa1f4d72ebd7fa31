import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Dialog from '../components/Dialog.js';
import QueryState from '../components/QueryState.js';
import RadioList from '../components/RadioList.js';
import Segmented from '../components/Segmented.js';
import Text from '../components/Text.js';
import TextField from '../components/TextField.js';
import { AREA_SUGGESTION_LIMIT, useAreas } from '../hooks/useAreas.js';
import { usePosition } from '../hooks/usePosition.js';
import { sizes } from '../theme.js';

export default function LocationFilterForm({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const { ask } = usePosition();
  const [searchText, setSearchText] = useState('');
  const areas = useAreas(searchText);
  const options = areas.data?.items.map(({ name }) => ({ value: name, label: name }));

  function selectLocation({ nearMe, area }) {
    if (nearMe) ask();
    onChange({ nearMe, area });
    onClose();
  }

  return (
    <Dialog visible title={t('home:where.title')} onClose={onClose}>
      <Segmented
        role="radiogroup"
        label={t('home:where.title')}
        options={[
          { value: undefined, label: t('home:where.wholeCity'), icon: 'city-variant-outline' },
          { value: true, label: t('home:where.nearMe'), icon: 'crosshairs-gps' },
        ]}
        value={value.nearMe ?? value.area}
        onChange={(nearMe) => selectLocation({ nearMe })}
      />
      <TextField
        label={t('home:where.area')}
        icon="magnify"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.areas}>
        {options ? (
          <RadioList
            label={t('home:where.area')}
            options={options}
            value={value.area}
            onChange={(area) => selectLocation({ area })}
          />
        ) : (
          <QueryState query={areas} cards={1} />
        )}
        {options?.length === 0 && <Text variant="detail">{t('home:where.noArea')}</Text>}
      </View>
      <Button variant="outline" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The dialog is centred, so a shorter list would move the text field during typing.
  areas: { minHeight: AREA_SUGGESTION_LIMIT * sizes.target },
});
