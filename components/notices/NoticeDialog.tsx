import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notice } from '../../domain/schemas/notices';
import { useResourceData } from '../../hooks/useResource';
import { cardsResource } from '../../stores/cardsStore';
import { formatDateTime } from '../../utils/dates';
import { space, tones } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { NOTICE_APPEARANCES } from './noticeAppearances';
import { getNoticeLink } from './noticeLink';

interface NoticeDialogProps {
  notice: Notice;
  onClose: () => void;
}

export function NoticeDialog({ notice, onClose }: NoticeDialogProps): ReactElement {
  const { t } = useTranslation();
  const link = getNoticeLink(notice, useResourceData(cardsResource) ?? []);
  const { icon, tone } = NOTICE_APPEARANCES[notice.kind];

  function openLink(path: string): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Dialog visible title={notice.title} onClose={onClose}>
      <View style={styles.source}>
        <IconCircle icon={icon} tone={tone} variant="solid" size={36} />
        <View style={styles.texts}>
          <Text variant="labelSmall" style={{ color: tones[tone].text }}>
            {t(`notices.type.${notice.type}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(notice.createdAt)}
          </Text>
        </View>
      </View>
      <Divider />
      <Text selectable color="label">
        {notice.body}
      </Text>
      {link && (
        <Button label={t(`notices.link.${link.textKey}`)} onPress={() => openLink(link.path)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
