import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../../utils/theme';

/** A themed value for the `refreshControl` prop of a ScrollView or FlatList. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  return <RefreshControl colors={[colors.primary]} tintColor={colors.primary} {...props} />;
}
