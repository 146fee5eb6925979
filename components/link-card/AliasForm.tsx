import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAlias } from '../../domain/input';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { linkCard, type LinkCandidate } from '../../stores/linkCardStore';
import { pushToast } from '../../stores/toastStore';
import { getCardName } from '../../utils/cardText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';

export function AliasForm({ candidate }: { candidate: LinkCandidate }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const alias = parseAlias(text);

  const submit = useAction(async () => {
    if (!alias.ok || isOffline) return;
    const card = await linkCard(candidate, alias.value);
    pushToast(t('linkCard.preview.linked', { name: getCardName(card) }));
    router.dismissTo('/');
  });

  return (
    <Panel>
      <TextField
        label={t('linkCard.preview.aliasLabel')}
        hint={t('linkCard.preview.aliasHint')}
        placeholder={t('linkCard.preview.aliasPlaceholder')}
        error={alias.ok ? null : t(`errors.${alias.code}`)}
        icon="pricetag-outline"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit.run()}
        autoComplete="off"
        enterKeyHint="done"
      />
      {submit.errorMessage && <Banner kind="error" message={submit.errorMessage} />}
      <Button
        label={t('linkCard.preview.confirm')}
        busy={submit.isBusy}
        disabled={isOffline}
        onPress={submit.run}
      />
    </Panel>
  );
}
