import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '../../utils/theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { MESSAGE_APPEARANCES, type MessageKind } from './messageKinds';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAlertAnnouncement } from './useAlertAnnouncement';

interface BannerProps {
  /** An `error` is announced to screen readers when it appears. */
  kind?: MessageKind;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ kind = 'info', title, message, icon, action }: BannerProps): ReactElement {
  const appearance = MESSAGE_APPEARANCES[kind];
  const { tint, text } = tones[appearance.tone];
  useAlertAnnouncement(kind === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: `${text}33` }]}>
      <Icon name={icon ?? appearance.icon} color={text} />
      <View style={styles.body}>
        <View role={kind === 'error' ? 'alert' : 'status'}>
          {title ? (
            <Text variant="labelSmall" style={{ color: text }}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodySmall" color="label">
            {message}
          </Text>
        </View>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -space.sm },
});
