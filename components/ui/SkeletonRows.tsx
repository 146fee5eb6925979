import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, space } from '../../utils/theme';
import { Panel } from './Panel';
import { Pulse } from './Pulse';
import { Skeleton } from './Skeleton';

/** The loading state of a list: a panel of placeholder rows, labelled for screen readers. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel variant="list" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Pulse key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="40%" height={12} />
          </View>
          <Skeleton width={48} />
        </Pulse>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  lines: { flex: 1, gap: space.sm },
});
