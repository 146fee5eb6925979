import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBack } from '../../components/link-card/CardBack';
import { LinkMethodList } from '../../components/link-card/LinkMethodList';
import { LinkScreen } from '../../components/link-card/LinkScreen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';

export default function LinkCardRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkScreen title={t('linkCard.title')}>
      {(config) => (
        <>
          <CardBack digitCount={config.cardNumberLength} />
          <SectionHeading title={t('linkCard.chooseMethod')} />
          <LinkMethodList config={config} />
          <Text variant="bodySmall" color="label" align="center">
            {t('linkCard.methodsHint')}
          </Text>
        </>
      )}
    </LinkScreen>
  );
}
