import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabIcon } from '../../components/shell/TabIcon';
import { TabScene } from '../../components/shell/TabScene';
import { useResourceData } from '../../hooks/useResource';
import { overviewResource } from '../../stores/overviewStore';
import { colors, fontFamilies, space, textColors, textStyles } from '../../utils/theme';

const TAB_BAR_HEIGHT = 64;

const TABS = [
  { name: 'index', textKey: 'cards', icon: 'card-outline', activeIcon: 'card' },
  { name: 'receipts', textKey: 'receipts', icon: 'receipt-outline', activeIcon: 'receipt' },
  {
    name: 'notifications',
    textKey: 'notifications',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
  },
  { name: 'account', textKey: 'account', icon: 'person-outline', activeIcon: 'person' },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useResourceData(overviewResource)?.unreadNoticeCount ?? 0;

  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: textColors.primary,
        tabBarInactiveTintColor: textColors.muted,
        // Four labels fit a narrow phone only at their normal size.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, textKey, icon, activeIcon }) => {
        const title = t(`common.tabs.${textKey}`);
        const hasDot = name === 'notifications' && unreadCount > 0;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: hasDot
                ? t('common.tabs.notificationsUnread', { count: unreadCount })
                : title,
              tabBarIcon: ({ focused }) => (
                <TabIcon name={focused ? activeIcon : icon} focused={focused} hasDot={hasDot} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, borderTopColor: colors.hairline },
  label: {
    ...textStyles.caption,
    fontFamily: fontFamilies.semibold,
    marginHorizontal: -space.xs,
    maxWidth: '120%',
  },
});
