import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** `action` is the next step, as a Button's props. Children are other steps. */
export default function EmptyState({ icon = 'silverware-fork-knife', title, message, action, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={colors.muted} align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: space.sm,
    padding: space.xl,
  },
  disc: { marginBottom: space.xs, padding: 20, borderRadius: 40, backgroundColor: colors.tint },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
