import { memo } from 'react';
import IconSet from '../assets/icons/index.js';
import { colors } from '../theme.js';

/** Always decorative: the control or the text beside it carries the name. */
function Icon({ name, size = 20, color = colors.navy }) {
  return <IconSet aria-hidden name={name} size={size} color={color} />;
}

// A recycled list row keeps most of its icons.
export default memo(Icon);
