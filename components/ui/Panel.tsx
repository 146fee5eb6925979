import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, space } from '../../utils/theme';
import { Divider } from './Divider';

interface PanelProps extends ViewProps {
  /** `padded` spaces free content. `list` and `ruled` hold rows, which bring their own padding. */
  variant?: 'padded' | 'list' | 'ruled';
}

/** The flat white card. */
export function Panel({
  variant = 'padded',
  style,
  children,
  ...viewProps
}: PanelProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.panel, variant !== 'ruled' && styles[variant], style]}>
      {variant === 'ruled' ? insertDividers(children) : children}
    </View>
  );
}

function insertDividers(children: ReactNode): ReactNode[] {
  return Children.toArray(children).flatMap((child, index) =>
    index === 0 ? [child] : [<Divider key={index} />, child],
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.lg,
    // The border keeps the edge visible over the white middle of the wash.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.lg, gap: space.md },
  list: { paddingVertical: space.xs },
});
