import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '../../utils/theme';
import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Panel } from './Panel';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** With `danger`, the texts have the role `alert`. */
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** A white panel that says why there is no content and what to do next. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <View role={tone === 'danger' ? 'alert' : undefined} style={styles.texts}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: space.xxxl },
  texts: { gap: space.xs, width: '100%', maxWidth: 300 },
  action: { maxWidth: '100%', marginTop: space.xs, paddingHorizontal: space.xxl },
});
