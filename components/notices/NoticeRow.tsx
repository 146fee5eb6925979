import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notice } from '../../domain/schemas/notices';
import { formatRelativeDateTime } from '../../utils/dates';
import { colors, radii, space, tones } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { NOTICE_APPEARANCES } from './noticeAppearances';

interface NoticeRowProps {
  notice: Notice;
  onPress: (notice: Notice) => void;
}

export const NoticeRow = memo(function NoticeRow({
  notice,
  onPress,
}: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, body, read } = notice;
  const { icon, tone } = NOTICE_APPEARANCES[notice.kind];
  const time = formatRelativeDateTime(notice.createdAt);

  return (
    <Tappable
      aria-label={[!read && t('notices.unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={() => onPress(notice)}
      style={[styles.row, { backgroundColor: read ? colors.page : tones[tone].tint }]}
    >
      <View>
        <IconCircle icon={icon} tone={tone} variant="solid" />
        {!read && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.texts}>
        <Text variant="labelSmall" weight={read ? 'medium' : 'bold'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="secondary" numberOfLines={2}>
          {body}
        </Text>
        <Text variant="caption" color="secondary">
          {time}
        </Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radii.md,
  },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
