import { countCharacters } from '@kinbite/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, space, typography } from '../theme.js';
import FieldError from './FieldError.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

/** `limit` adds a counter. Typing past it is allowed and shown as an error, so that no text is cut silently. */
export default function TextField({
  label,
  hideLabel,
  icon,
  trailing,
  value = '',
  limit,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const length = limit && countCharacters(value);
  const tooLong = length > limit;
  const problem = tooLong ? t('common:invalid.tooLong', { maximum: limit }) : error;

  const trackFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <Row style={[styles.box, focused && styles.focused, problem && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          placeholderTextColor={colors.placeholder}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {trailing}
      </Row>
      {Boolean(problem || hint || limit) && (
        <Row style={styles.notes}>
          {problem ? <FieldError message={problem} /> : <Text variant="caption">{hint}</Text>}
          {limit && (
            <Text variant="caption" color={tooLong && colors.deepCoral} style={styles.counter}>
              {`${length}/${limit}`}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

// A line height pushes the text of a one-line input off centre on iOS.
const { lineHeight, ...inputText } = typography.body;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingHorizontal: space.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  focused: { paddingHorizontal: space.md - 1, paddingVertical: 0, borderWidth: 2, borderColor: colors.navy },
  invalid: { borderColor: colors.deepCoral },
  input: { ...inputText, flex: 1, minWidth: 0, minHeight: sizes.target, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { lineHeight, minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  notes: { alignItems: 'baseline', justifyContent: 'space-between' },
  counter: { flexShrink: 0 },
});
