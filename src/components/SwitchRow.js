import { Switch } from 'react-native';
import { colors } from '../theme.js';
import ListRow from './ListRow.js';

const TRACK_COLORS = { false: colors.outline, true: colors.mint };

export default function SwitchRow({ value, onChange, disabled, ...row }) {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.white}
        />
      }
    />
  );
}
