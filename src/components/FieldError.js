import { colors } from '../theme.js';
import Text from './Text.js';

export default function FieldError({ message }) {
  if (!message) return null;

  return (
    <Text role="alert" aria-live="polite" variant="detail" color={colors.deepCoral}>
      {message}
    </Text>
  );
}
