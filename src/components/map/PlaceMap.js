import { useMemo } from 'react';
import { useMapCamera } from '../../utils/map/useMapCamera.js';
import MapCredit from './MapCredit.js';
import StreetMap from './StreetMap.js';

/** A map centred on `place`. Other props are passed to StreetMap. */
export default function PlaceMap({ place, ...props }) {
  const { lat, lng } = place;
  const fitPoints = useMemo(() => [{ lat, lng }], [lat, lng]);
  const camera = useMapCamera(fitPoints);
  const places = useMemo(() => [place], [place]);

  return (
    <>
      <StreetMap label={place.name} camera={camera} places={places} selectedId={place.id} {...props} />
      <MapCredit />
    </>
  );
}
