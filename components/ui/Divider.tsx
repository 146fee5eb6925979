import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../utils/theme';

export function Divider(): ReactElement {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
});
