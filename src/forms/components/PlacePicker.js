import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import PlaceHeading from '../../components/PlaceHeading.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import Text from '../../components/Text.js';
import TextField from '../../components/TextField.js';
import Touchable from '../../components/Touchable.js';
import { usePlace } from '../../hooks/usePlace.js';
import { usePlaceChoices } from '../../hooks/usePlaceChoices.js';

/** `value` is a place id, or null. */
export default function PlacePicker({ value, readOnly, onChange }) {
  return value ? (
    <SelectedPlace id={value} readOnly={readOnly} onClear={() => onChange(null)} />
  ) : (
    <PlaceSearch onSelect={onChange} />
  );
}

function SelectedPlace({ id, readOnly, onClear }) {
  const { t } = useTranslation();
  const place = usePlace(id);

  return (
    <Row>
      <View style={styles.selection}>
        {place.data ? <PlaceHeading place={place.data} /> : <QueryState query={place} cards={1} />}
      </View>
      {!readOnly && <IconButton icon="pencil-outline" label={t('mates:form.changePlace')} onPress={onClear} />}
    </Row>
  );
}

function PlaceSearch({ onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const choices = usePlaceChoices(searchText.trim());
  const places = choices.data?.items;

  return (
    <>
      <TextField
        hideLabel
        icon="magnify"
        label={t('mates:form.findPlace')}
        placeholder={t('mates:form.findPlace')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {!places && <QueryState query={choices} cards={1} />}
      {places?.length === 0 && <Text variant="detail">{t('mates:form.noPlaces')}</Text>}
      {places?.map((place) => (
        <Touchable key={place.id} onPress={() => onSelect(place.id)}>
          <PlaceHeading place={place} />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
});
