import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../hooks/useResource';
import { getPassProductsResource } from '../../stores/passesStore';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';
import { formatPrice } from './purchaseTexts';
import type { StepProps } from './stepProps';

export function PassPicker({ card, draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const productsResource = useResource(getPassProductsResource(card.id));
  const profile = t(`cards.profile.${card.profileCode}`);

  return (
    <ResourceView resource={productsResource}>
      {(products) =>
        products.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title={t('purchase.pass.emptyTitle')}
            message={t('purchase.pass.emptyMessage', { profile })}
          />
        ) : (
          <Panel variant="ruled" role="radiogroup" aria-label={t('purchase.pass.listLabel')}>
            {products.map((product) => (
              <RadioRow
                key={product.id}
                icon="calendar-outline"
                tone="violet"
                title={product.name}
                subtitle={t('purchase.pass.duration', { count: product.durationDays })}
                value={formatPrice(product.priceCents)}
                selected={product.id === draft.pass?.id}
                onPress={() => onChange({ pass: product })}
              />
            ))}
          </Panel>
        )
      }
    </ResourceView>
  );
}
