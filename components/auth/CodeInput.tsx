import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { convertDigitsToAscii } from '../../domain/digits';
import { SIGN_IN_CODE_LENGTH } from '../../domain/limits';
import { colors, opacities, radii, space, textStyles, tones } from '../../utils/theme';
import { Text } from '../ui/Text';

interface CodeInputProps {
  label: string;
  value: string;
  busy: boolean;
  onChange: (digits: string) => void;
}

/** One transparent input over six boxes, so that paste, autofill and screen readers see one field. */
export function CodeInput({ label, value, busy, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  // maxLength is not used, because it would truncate a pasted "123 456" before this runs.
  function handleChangeText(text: string): void {
    onChange(convertDigitsToAscii(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View style={busy && styles.busy}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filledBox,
              isFocused &&
                index === Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) &&
                styles.focusedBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.6}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  busy: { opacity: opacities.disabled },
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 48,
    height: 56,
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: colors.outline,
  },
  filledBox: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  focusedBox: { borderWidth: 3, borderColor: colors.primaryDark },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...textStyles.body, opacity: 0.02, color: colors.surface },
});
