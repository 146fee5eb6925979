import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../domain/schemas/account';
import { formatDate } from '../../utils/dates';
import { colors, radii } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

const AVATAR_SIZE = 56;

export function IdentityCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [localPart] = user.email.split('@');
  const [initial] = user.email.toUpperCase();

  return (
    <Panel accessible style={!isLargeText && styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="inverse" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      </View>
      <View style={!isLargeText && styles.texts}>
        <Text aria-hidden variant="heading" color="heading" numberOfLines={1}>
          {localPart}
        </Text>
        <Text variant="bodySmall" color="label">
          {user.email}
        </Text>
        <Text variant="caption" color="secondary">
          {t('account.memberSince', { date: formatDate(user.createdAt) })}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
});
