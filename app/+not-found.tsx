import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../components/shell/NotFoundState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <NotFoundState title={t('common.notFound.title')} />
    </Screen>
  );
}
