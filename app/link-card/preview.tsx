import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AliasForm } from '../../components/link-card/AliasForm';
import { CardPreview } from '../../components/link-card/CardPreview';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { useLinkCardStore } from '../../stores/linkCardStore';
import { goBackOrHome } from '../../utils/goBackOrHome';

export default function LinkPreviewRoute(): ReactElement {
  const { t } = useTranslation();
  // Read once, because linking clears the store while this screen is still closing.
  const [candidate] = useState(useLinkCardStore.getState().candidate);
  if (!candidate) return <Redirect href="/link-card" />;

  return (
    <Screen title={t('linkCard.preview.title')} onBack={goBackOrHome}>
      <OfflineBanner />
      <CardPreview facts={candidate.facts} />
      {candidate.facts.status === 'expired' && (
        <Banner kind="warning" message={t('errors.card_expired')} />
      )}
      <AliasForm candidate={candidate} />
    </Screen>
  );
}
