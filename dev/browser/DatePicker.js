import { colors, fonts, radius, sizes, space } from '@kinbite/app/theme.js';

export default function DatePicker({ mode, label, value, min, max, onChange }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={max}
      required
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style = {
  height: sizes.target,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.card,
  background: colors.tint,
  color: colors.navy,
  font: `16px ${fonts.bold}`,
};
