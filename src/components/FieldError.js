import { colors } from '../theme.js';
import { useAnnouncement } from '../utils/useAnnouncement.js';
import Text from './Text.js';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text role="alert" variant="detail" color={colors.deepCoral}>
      {message}
    </Text>
  );
}
