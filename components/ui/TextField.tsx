import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  /** Shown under the input while there is no `error`. */
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const descriptionId = useId();
  const description = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="label">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={description ? descriptionId : undefined}
        accessibilityHint={description}
        invalid={Boolean(error)}
        {...inputProps}
      />
      {error ? <FieldError id={descriptionId} message={error} /> : null}
      {hint && !error ? (
        <Text id={descriptionId} variant="bodySmall" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
