import { distanceMetres } from '@kinbite/rules/geo';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import bundledMap from '../../assets/map/index.js';
import Chip from '../../components/Chip.js';
import FieldError from '../../components/FieldError.js';
import Icon from '../../components/Icon.js';
import MapCredit from '../../components/map/MapCredit.js';
import StreetMap from '../../components/map/StreetMap.js';
import Text from '../../components/Text.js';
import { useCity } from '../../hooks/useCity.js';
import { usePosition } from '../../hooks/usePosition.js';
import { colors, radius } from '../../theme.js';
import { useMapCamera } from '../../utils/map/useMapCamera.js';

const PIN_SIZE = 44;
const MIN_MOVE_METRES = 3;

// Rounds to about 100 m, so that confirming an unmoved pin never stores the diner's exact coordinates.
const roundPosition = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

/** Sets the form field `name` to the `{ lat, lng }` at the centre of a map that the diner pans under a fixed pin. */
export default function FormPosition({ form, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const city = useCity().data ?? bundledMap.city;
  const { position: dinerPosition } = usePosition();

  const defaultCentre = dinerPosition ? roundPosition(dinerPosition) : city.centre;
  // Set with the field's first value, so that a late location fix does not move a pin that is already placed.
  const [fixedCentre, setFixedCentre] = useState(field.value);
  const initialCentre = fixedCentre ?? defaultCentre;
  const { lat, lng } = initialCentre;
  const fitPoints = useMemo(() => [{ lat, lng }], [lat, lng]);
  const camera = useMapCamera(fitPoints);

  function setPosition(position) {
    setFixedCentre(initialCentre);
    field.onChange(position);
  }

  function handleMoveEnd(view) {
    camera.onMoveEnd(view);
    if (distanceMetres(field.value ?? initialCentre, view.centre) >= MIN_MOVE_METRES) setPosition(view.centre);
  }

  return (
    <>
      <Text variant="detail">{t('suggestions:form.movePin')}</Text>
      <View style={styles.map}>
        <StreetMap
          label={t('suggestions:form.map')}
          camera={{ ...camera, onMoveEnd: handleMoveEnd }}
          bounds={city.bounds}
        />
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color={colors.deepCoral} />
        </View>
        <MapCredit />
      </View>
      <Chip
        role="checkbox"
        icon={field.value ? 'check-circle' : 'circle-outline'}
        label={t('suggestions:form.confirmPin')}
        selected={Boolean(field.value)}
        onPress={() => setPosition(field.value ? null : (camera.view?.centre ?? initialCentre))}
      />
      <FieldError message={fieldState.error && t('suggestions:form.pinMissing')} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, overflow: 'hidden' },
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', marginBottom: -4, pointerEvents: 'none' },
});
