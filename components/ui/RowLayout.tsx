import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '../../utils/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the icon circle. */
  tone?: Tone;
}

interface RowLayoutProps extends RowContent {
  destructive?: boolean;
  /** Text at the end of the row. With large text it moves below the subtitle. */
  detail?: ReactNode;
  /** A control or chevron that always stays at the end of the row. */
  accessory?: ReactNode;
}

/** The layout that ListRow, RadioRow and SwitchRow share. */
export function RowLayout({
  title,
  subtitle,
  icon,
  tone,
  destructive = false,
  detail,
  accessory,
}: RowLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <IconCircle icon={icon} tone={destructive ? 'danger' : tone} size={36} />
      )}
      <View style={styles.texts}>
        <Text variant="labelSmall" color={destructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detail}
      </View>
      {!isLargeText && detail ? <View style={styles.detail}>{detail}</View> : null}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
  detail: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
});
