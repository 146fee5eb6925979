import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, space, textColors, textStyles } from '../../utils/theme';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The outlined input that TextField and SearchField share. */
export function InputBox({
  icon,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={isFocused ? colors.primary : textColors.muted} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={textColors.muted}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    // The padding makes room for the wider focus border, so that the content does not shift.
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: textColors.danger },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: textColors.default,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
