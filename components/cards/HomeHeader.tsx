import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, space, textColors } from '../../utils/theme';
import { Logo } from '../brand/Logo';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';
import { useLinkCardAction } from './useLinkCardAction';

const MAX_FONT_SCALE = 1.2;

interface HomeHeaderProps {
  email: string | undefined;
  showLinkButton: boolean;
}

export function HomeHeader({ email, showLinkButton }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const linkAction = useLinkCardAction();
  const [initial] = email?.toUpperCase() ?? '';

  return (
    <View style={[styles.header, { paddingTop: insets.top + space.md }]}>
      <Logo size={44} inverse />
      <View style={styles.brand}>
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          color="inverse"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('common.appName')}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="inverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.tagline')}
          </Text>
        )}
      </View>
      {showLinkButton && <IconButton {...linkAction} color="inverse" style={styles.linkButton} />}
      <Tappable
        aria-label={t('cards.openAccount')}
        onPress={() => router.navigate('/account')}
        style={styles.avatarRing}
      >
        <View style={styles.avatar}>
          {initial ? (
            <Text variant="subheading" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {initial}
            </Text>
          ) : (
            <Icon name="person" color={textColors.primary} />
          )}
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    backgroundColor: colors.primary,
    boxShadow: shadows.header,
  },
  brand: { flex: 1, marginLeft: space.xs },
  linkButton: { backgroundColor: colors.translucentWhite },
  avatarRing: { padding: 3, borderRadius: radii.full, backgroundColor: colors.translucentWhite },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
