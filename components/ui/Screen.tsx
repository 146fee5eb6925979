import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../utils/theme';
import { PullToRefresh } from './PullToRefresh';
import { RefreshButton } from './RefreshButton';
import { TitleBar } from './TitleBar';
import { TitleBarAction, type TitleBarActionProps } from './TitleBarAction';
import { useIsLargeText } from './useIsLargeText';
import { Wash } from './Wash';

interface ScreenProps {
  /** Shows the title bar. */
  title?: string;
  onBack?: () => void;
  titleAction?: TitleBarActionProps;
  /** Fixed content above the scrolling area. Without a `title`, it must pad the top inset itself. */
  header?: ReactNode;
  background?: 'wash' | 'grey' | 'white';
  /** Set to false when the children bring their own list. They then fill the screen unpadded. */
  scrollable?: boolean;
  /** Set inside the tabs, where the tab bar already covers the bottom inset. */
  inTabs?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  refreshing?: boolean;
  onRefresh?: () => void;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  titleAction,
  header,
  background = 'wash',
  scrollable = true,
  inTabs = false,
  footer,
  refreshing = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasBar = title !== undefined || Boolean(header);
  const bottomInset = inTabs ? 0 : insets.bottom;
  // With large text, a pinned footer and the keyboard would leave no room for the content.
  const pinnedFooter = useIsLargeText() && scrollable ? null : footer;

  return (
    <View
      style={[
        styles.screen,
        background === 'grey' && styles.grey,
        !hasBar && { paddingTop: insets.top },
      ]}
    >
      {isFocused && <StatusBar style={hasBar ? 'light' : 'dark'} />}
      {background === 'wash' && <Wash />}
      {title !== undefined && (
        <TitleBar
          title={title}
          onBack={onBack}
          trailing={
            <>
              {titleAction && <TitleBarAction {...titleAction} />}
              {onRefresh && (
                <RefreshButton color="inverse" refreshing={refreshing} onRefresh={onRefresh} />
              )}
            </>
          }
        />
      )}
      {header}
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the content already pads.
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        {scrollable ? (
          <ScrollView
            // A browser scrolls only a focusable region with the keyboard.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.xxl + (pinnedFooter ? 0 : bottomInset) },
            ]}
          >
            {children}
            {!pinnedFooter && footer}
          </ScrollView>
        ) : (
          <View style={[styles.fill, !pinnedFooter && { paddingBottom: bottomInset }]}>
            {children}
          </View>
        )}
        {pinnedFooter ? (
          <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>
            {pinnedFooter}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  grey: { backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
