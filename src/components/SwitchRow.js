import { Pressable, StyleSheet, Switch } from 'react-native';
import { colors } from '../theme.js';
import ListRow from './ListRow.js';
import Row from './Row.js';

const TRACK_COLORS = { false: colors.outline, true: colors.mint };

/** A thumb can tap anywhere on the row. A screen reader or a keyboard finds one control: the switch. */
export default function SwitchRow({ value, onChange, disabled, ...row }) {
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <ListRow {...row} />
      </Pressable>
      <Switch
        accessibilityLabel={row.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={TRACK_COLORS}
        thumbColor={colors.white}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  switch: { alignSelf: 'center' },
});
