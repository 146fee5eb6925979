import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, space, type Tone } from '../../utils/theme';
import { Entrance } from '../ui/Entrance';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const SYMBOL_SIZE = 64;

export interface ResultPanelProps {
  /** Without a symbol, a spinner shows that the result is still to come. */
  symbol?: { icon: IconName; tone: Tone };
  title: string;
  message: string;
}

/** States the result of a payment or a tap, and announces it to screen readers. */
export function ResultPanel({ symbol, title, message }: ResultPanelProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Entrance>
      <Panel style={styles.panel}>
        {symbol ? (
          <IconCircle {...symbol} variant="solid" size={SYMBOL_SIZE} />
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.primary}
            style={styles.spinner}
          />
        )}
        <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Panel>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.xs, paddingVertical: space.xxl },
  spinner: { height: SYMBOL_SIZE },
  title: { marginTop: space.sm },
});
