import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionLine } from '../../components/cards/AttentionLine';
import { CardList } from '../../components/cards/CardList';
import { CardListHeading } from '../../components/cards/CardListHeading';
import { CardListSkeleton } from '../../components/cards/CardListSkeleton';
import { HomeHeader } from '../../components/cards/HomeHeader';
import { UnfinishedPurchaseBanner } from '../../components/purchase/UnfinishedPurchaseBanner';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { TopUpActivity } from '../../components/top-ups/TopUpActivity';
import { Deferred } from '../../components/ui/Deferred';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import { cardsResource, syncCards } from '../../stores/cardsStore';
import { overviewResource } from '../../stores/overviewStore';
import { pushToast } from '../../stores/toastStore';

export default function MyCardsRoute(): ReactElement {
  const { t } = useTranslation();
  const cards = useResource(cardsResource);
  const overview = useResource(overviewResource);
  const recentTopUps = overview.data?.recentTopUps ?? [];
  const hasCards = Boolean(cards.data?.length);
  // The other banners are more urgent, and two together would push the cards off a small screen.
  const hasBanner =
    useIsOffline() || Boolean(cards.error || overview.data?.unfinishedTopUps.length);
  const refresh = useAction(
    async () => {
      // In this order, because a sync can settle top-ups that the overview lists.
      await syncCards();
      await overview.reload();
      pushToast(t('cards.refreshed'));
    },
    { toastOnError: true },
  );
  const refreshProps = { refreshing: refresh.isBusy, onRefresh: refresh.run };

  return (
    <Screen
      inTabs
      header={<HomeHeader email={overview.data?.user.email} showLinkButton={hasCards} />}
      {...refreshProps}
    >
      <CardListHeading cards={cards.data} {...refreshProps} />
      {cards.data && <OfflineBanner />}
      <UnfinishedPurchaseBanner />
      {cards.data && !hasBanner && <AttentionLine cards={cards.data} />}
      <ResourceView resource={cards} skeleton={<CardListSkeleton />}>
        {(linkedCards) => <CardList cards={linkedCards} />}
      </ResourceView>
      {recentTopUps.length > 0 && (
        <Deferred>
          <SectionHeading
            title={t('cards.recentTopUps')}
            action={{ label: t('common.seeAll'), onPress: () => router.navigate('/receipts') }}
          />
          <TopUpActivity topUps={recentTopUps} showCard />
        </Deferred>
      )}
    </Screen>
  );
}
