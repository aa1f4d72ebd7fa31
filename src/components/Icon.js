import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../theme.js';

/** Always decorative: the control or the text beside it carries the name. */
export default function Icon({ name, size = 20, color = colors.navy }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
