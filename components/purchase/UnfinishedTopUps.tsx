import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { CancelTopUp } from '../receipts/CancelTopUp';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { TextLink } from '../ui/TextLink';
import { UnfinishedTopUpNote } from './UnfinishedTopUpNote';

interface UnfinishedTopUpsProps {
  topUps: TopUp[];
  onSkip: () => void;
}

/** Shown before a new purchase, so that the rider does not pay twice for the same need. */
export function UnfinishedTopUps({ topUps, onSkip }: UnfinishedTopUpsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('purchase.unfinished.heading')} />
      {topUps.map((topUp) => (
        <Panel key={topUp.id}>
          <UnfinishedTopUpNote topUp={topUp} />
          <Button
            label={t('purchase.unfinished.resume')}
            onPress={() => router.replace(`/purchases/${topUp.id}`)}
          />
          {!topUp.isInDoubt && <CancelTopUp topUp={topUp} />}
        </Panel>
      ))}
      <TextLink label={t('purchase.unfinished.skip')} onPress={onSkip} />
    </>
  );
}
