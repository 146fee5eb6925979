import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatorConfig } from '../../domain/schemas/config';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SkeletonRows } from '../ui/SkeletonRows';

const METHODS = [
  { method: 'manual', icon: 'keypad-outline', tone: 'primary', href: '/link-card/number' },
  { method: 'nfc', icon: 'radio-outline', tone: 'success', href: '/link-card/nfc' },
  { method: 'qr', icon: 'qr-code-outline', tone: 'violet', href: '/link-card/qr' },
  { method: 'photo', icon: 'camera-outline', tone: 'accent', href: '/link-card/photo' },
] as const;

export function LinkMethodList({ config }: { config: OperatorConfig }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const nfc = useNfcAvailability();
  // A row that appeared late would move the others under the rider's finger.
  if (!nfc.isKnown) return <SkeletonRows />;

  const models = config.photoReadableModels.map((model) => t(`linkCard.model.${model}`));
  const isOffered = { manual: true, nfc: nfc.isOffered, qr: true, photo: models.length > 0 };
  return (
    <Panel variant="ruled">
      {METHODS.filter(({ method }) => isOffered[method]).map(({ method, icon, tone, href }) => (
        <ListRow
          key={method}
          icon={icon}
          tone={tone}
          title={t(`linkCard.method.${method}.title`)}
          subtitle={t(`linkCard.method.${method}.hint`, { models: models.join(', ') })}
          disabled={isOffline}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Panel>
  );
}
