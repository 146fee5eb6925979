import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { CardHero } from './CardHero';

/** Hides the footer's top corners behind the hero. */
const FOOTER_OVERLAP = 2 * radii.lg;

type HeroWithFooterProps = PropsWithChildren<
  ComponentProps<typeof CardHero> & { footerPadding: number }
>;

/** A hero card with `children`, if any, in a white panel attached to its lower edge. */
export function HeroWithFooter({
  footerPadding,
  children,
  ...heroProps
}: HeroWithFooterProps): ReactElement {
  const padding = { padding: footerPadding, paddingTop: FOOTER_OVERLAP + footerPadding };

  return (
    <View>
      <View style={styles.hero}>
        <CardHero {...heroProps} />
      </View>
      {children && <Panel style={[styles.footer, padding]}>{children}</Panel>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { zIndex: 1 },
  footer: { marginTop: -FOOTER_OVERLAP, gap: space.sm },
});
