import { type ComponentProps, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

import { FieldMessage } from './FieldGroup';

import { getMaxFontScale, size, spacing, type TextVariant, typography, useTheme } from '@/theme';

/** A themed input without a frame, for composers and search bars. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: ComponentProps<typeof NativeTextInput> & {
  label: string;
  variant?: TextVariant;
  ref?: React.Ref<NativeTextInput>;
}) {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  icon?: IconName;
  /** The large first field of an editor. Its label is its placeholder. */
  isTitle?: boolean;
}

/** A labelled text row for a Card, with its error beside it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  icon,
  isTitle,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  // An empty line shows its label as the placeholder, and moves it up for typing.
  const isIdle = value === '' && !isFocused && !inputProps.placeholder && !inputProps.multiline;
  const hasTopLabel = !isTitle && !isIdle;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.column}>
        {hasTopLabel && (
          <Text aria-hidden variant="badge" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        )}
        <TextInput
          ref={ref}
          label={label}
          variant={isTitle ? 'title' : 'body'}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            hasTopLabel && styles.underLabel,
            isIdle && !isTitle && styles.idle,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
          placeholder={inputProps.placeholder || (hasTopLabel ? undefined : label)}
        />
        <FieldMessage hint={hint} error={error?.message} />
      </View>
    </View>
  );
}

/** The label and the input together. */
const LINE_HEIGHT = size.touchTarget + spacing.xs;

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  icon: { height: LINE_HEIGHT, justifyContent: 'center' },
  idle: { minHeight: LINE_HEIGHT },
  column: { flex: 1 },
  label: { marginTop: spacing.xs, pointerEvents: 'none' },
  input: {
    minHeight: size.touchTarget,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The input extends under its label, so the whole row is the touch target.
  underLabel: { marginTop: -spacing.lg, paddingTop: spacing.lg },
  multiline: { minHeight: 96, paddingTop: spacing.lg + 6, textAlignVertical: 'top' },
});
