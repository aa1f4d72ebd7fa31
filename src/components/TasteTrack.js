import { SCALE } from '@kinbite/rules/match';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import Meter from './Meter.js';
import TasteMark, { MARK_SIZE } from './TasteMark.js';

const along = (value) => ({ left: `${(100 * (value - SCALE.min)) / (SCALE.max - SCALE.min)}%` });

/** One axis, with the diner's mark and, once it is rated, the place's. */
export default function TasteTrack({ label, yours, theirs }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      <Meter share={0} style={styles.line} />
      <View style={[styles.stop, along(yours)]}>
        <TasteMark isYours />
      </View>
      {theirs != null && (
        <View style={[styles.stop, along(theirs)]}>
          <TasteMark />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MARK_SIZE, justifyContent: 'center', marginHorizontal: MARK_SIZE / 2 },
  line: { marginHorizontal: -space.xs },
  stop: { position: 'absolute', width: MARK_SIZE, marginLeft: -MARK_SIZE / 2, alignItems: 'center' },
});
