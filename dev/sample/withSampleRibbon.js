import Text from '@kinbite/app/components/Text.js';
import { colors, radius, space } from '@kinbite/app/theme.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { SAMPLE_MARK } from './mark.js';

/** Lays a ribbon over every screen when the server has the sample community. */
export function withSampleRibbon(App, apiUrl) {
  return function MarkedApp() {
    return (
      <>
        <App />
        <SampleRibbon apiUrl={apiUrl} />
      </>
    );
  };
}

function SampleRibbon({ apiUrl }) {
  const [city, setCity] = useState(null);

  useEffect(() => {
    fetch(`${apiUrl}/city`)
      .then((response) => response.json())
      .then(setCity, () => setCity(null));
  }, [apiUrl]);

  if (!city?.name?.endsWith(SAMPLE_MARK)) return null;
  return (
    <Text variant="badge" style={styles.ribbon}>
      Sample diners and reviews
    </Text>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.yellow,
    pointerEvents: 'none',
  },
});
