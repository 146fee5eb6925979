import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, textColors, tones } from '../../utils/theme';
import { Icon, type IconName } from '../ui/Icon';

interface TabIconProps {
  name: IconName;
  focused: boolean;
  hasDot: boolean;
}

export function TabIcon({ name, focused, hasDot }: TabIconProps): ReactElement {
  return (
    <View>
      <Icon name={name} size={24} color={focused ? textColors.primary : textColors.muted} />
      {hasDot && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: space.md,
    height: space.md,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: tones.danger.solid,
  },
});
