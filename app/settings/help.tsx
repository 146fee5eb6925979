import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpTopic } from '../../components/account/HelpTopic';
import { OperatorContact } from '../../components/account/OperatorContact';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { goBackOrHome } from '../../utils/goBackOrHome';

const TOPICS = ['pending', 'doubleCharge', 'refund', 'autoRecharge', 'lost', 'unusable'] as const;

export default function HelpRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.help.title')} onBack={goBackOrHome}>
      <SectionHeading title={t('account.help.contact')} />
      <OperatorContact />
      <SectionHeading title={t('account.help.questions')} />
      <Panel variant="ruled">
        {TOPICS.map((topic) => (
          <HelpTopic
            key={topic}
            question={t(`account.help.topic.${topic}.question`)}
            answer={t(`account.help.topic.${topic}.answer`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}
