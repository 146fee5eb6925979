import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBack } from '../../components/link-card/CardBack';
import { CardNumberForm } from '../../components/link-card/CardNumberForm';
import { LinkScreen } from '../../components/link-card/LinkScreen';

export default function LinkByNumberRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkScreen title={t('linkCard.method.manual.title')}>
      {(config) => (
        <>
          <CardNumberForm format={config} autoFocus />
          <CardBack digitCount={config.cardNumberLength} />
        </>
      )}
    </LinkScreen>
  );
}
