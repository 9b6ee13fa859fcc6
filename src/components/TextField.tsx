import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { radii, sizes, spacing, typography, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props<Values extends FieldValues, Output> = Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown below the input while it has no error. */
  hint?: string;
  prefix?: string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  secureTextEntry = false,
  ...inputProps
}: Props<Values, Output>) {
  const { colors, isDark } = useTheme();
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={styles.field}>
      <Text variant="label" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.input, borderColor: error ? colors.loss : validBorderColor },
        ]}
      >
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          ref={registerInput}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? commonText.hidePassword : commonText.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error && (
        <Text variant="label" color="loss" role="alert">
          {error.message}
        </Text>
      )}
      {!error && hint !== undefined && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.banner,
    borderWidth: sizes.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, textAlignVertical: 'top' },
});
