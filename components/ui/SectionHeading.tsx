import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import type { Action } from './action';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading" color="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.sm,
  },
  title: { flexShrink: 1 },
  // The touch target overlaps the surrounding gaps, so an action does not make the row taller.
  action: { marginVertical: -space.sm },
});
