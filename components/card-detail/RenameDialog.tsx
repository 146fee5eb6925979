import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { renameCard } from '../../stores/cardDetailStore';
import { pushToast } from '../../stores/toastStore';
import { getCardName } from '../../utils/cardText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import type { CardDialogProps } from './cardDialogProps';

export function RenameDialog({ card, onClose }: CardDialogProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [alias, setAlias] = useState(card.alias ?? '');
  const save = useAction(async () => {
    await renameCard(card.id, alias);
    pushToast(t('cardDetail.rename.saved'));
    onClose();
  });

  return (
    <Dialog
      visible
      initialFocusRef={inputRef}
      title={t('cardDetail.rename.title')}
      onClose={() => !save.isBusy && onClose()}
    >
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label={t('cardDetail.rename.label')}
        hint={t('cardDetail.rename.hint')}
        placeholder={getCardName({ ...card, alias: null })}
        returnKeyType="done"
        value={alias}
        error={save.errorMessage}
        onChangeText={(text) => {
          setAlias(text);
          save.resetError();
        }}
        onSubmitEditing={save.run}
      />
      <Button label={t('common.save')} busy={save.isBusy} onPress={save.run} />
    </Dialog>
  );
}
