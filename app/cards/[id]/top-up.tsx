import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopUpFlow } from '../../../components/purchase/TopUpFlow';
import { ResourceView } from '../../../components/shell/ResourceView';
import { Screen } from '../../../components/ui/Screen';
import { useCard } from '../../../hooks/useCard';
import { useResource } from '../../../hooks/useResource';
import { overviewResource } from '../../../stores/overviewStore';
import { getTopUpResource } from '../../../stores/topUpsStore';
import { goBackOrHome } from '../../../utils/goBackOrHome';

type TopUpParams = { id: string; kind?: string; repeat?: string; retry?: string };

export default function TopUpRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, kind, repeat, retry } = useLocalSearchParams<TopUpParams>();
  const card = useCard(id);
  const overview = useResource(overviewResource);

  if (!card.data || !overview.data) {
    return (
      <Screen title={t('purchase.title')} onBack={goBackOrHome}>
        <ResourceView<unknown> resource={card.data ? overview : card}>{() => null}</ResourceView>
      </Screen>
    );
  }

  const source = {
    isPassPreferred: kind === 'pass',
    isRepeat: repeat === '1',
    retriedTopUp: retry ? getTopUpResource(retry).getData() : undefined,
  };
  return <TopUpFlow key={id} card={card.data} overview={overview.data} source={source} />;
}
