import { StyleSheet, View } from 'react-native';
import Row from './Row.js';
import Text from './Text.js';

/** A few totals side by side, each `{ value, label }`. */
export default function Figures({ figures }) {
  return (
    <Row style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flex: 1, alignItems: 'center' },
});
