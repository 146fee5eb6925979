import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space } from '../../utils/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  onBack?: () => void;
  /** IconButtons or a TextLink with `color="inverse"`. */
  trailing?: ReactNode;
}

export function TitleBar({ title, onBack, trailing }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            color="inverse"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          color="inverse"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.titleBar,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
});
