import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** A label beside the platform's date picker. */
export function DateField({
  error,
  ...inputProps
}: DateInputProps & { error?: string }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="label" color="label">
          {inputProps.label}
        </Text>
        <DateInput {...inputProps} />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
