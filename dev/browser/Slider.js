import { colors } from '@kinbite/app/theme.js';
import './Slider.css';

export default function Slider({ label, valueText, value, min, max, step, onChange }) {
  const filled = `${(100 * (value - min)) / (max - min)}%`;

  return (
    <input
      type="range"
      className="slider"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      step={step}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        '--track': `linear-gradient(to right, ${colors.mint} ${filled}, ${colors.line} ${filled})`,
        '--ring': colors.navy,
      }}
    />
  );
}
