import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';

import { groupCardDigits, parseCardNumber, type CardNumberFormat } from '../../domain/cardNumber';
import { normalizeDigitSequence } from '../../domain/digits';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenLinkPreview } from '../../hooks/useOpenLinkPreview';
import { previewCard } from '../../stores/linkCardStore';
import { textStyles } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';
import { useIsLargeText } from '../ui/useIsLargeText';

interface CardNumberFormProps {
  format: CardNumberFormat;
  /** The number that was read from a photo, for the rider to confirm. */
  photoNumber?: string;
  autoFocus?: boolean;
}

/**
 * Groups any text without dropping a character. A digits-only mask of fixed length would cut a
 * mistaken paste down to what might be another card's number.
 */
function createGroupingMask(text = ''): MaskArray {
  return groupCardDigits(text)
    .split('')
    .map((character) => (character === ' ' ? ' ' : /./));
}

export function CardNumberForm({
  format,
  photoNumber,
  autoFocus,
}: CardNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const openPreview = useOpenLinkPreview('push');
  const [text, setText] = useState(photoNumber ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const length = format.cardNumberLength;
  const number = parseCardNumber(text, format);

  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (!number.ok || isOffline) return;
    await previewCard(number.value, number.value === photoNumber ? 'photo' : 'manual');
    openPreview();
  });

  function handleChangeText(typedText: string): void {
    setText(normalizeDigitSequence(typedText));
    setIsSubmitted(false);
    submit.resetError();
  }

  function getFieldError(): string | undefined {
    if (number.ok) return submit.errorMessage;
    if (number.code !== 'card_number_length') return t(`errors.${number.code}`);
    const isStillTyping = text.length < length && !isSubmitted;
    return isStillTyping
      ? undefined
      : t('linkCard.number.wrongLength', { length, typedLength: text.length });
  }

  return (
    <Panel>
      <TextField
        label={t('linkCard.number.label')}
        hint={t('linkCard.number.hint', { length })}
        error={getFieldError()}
        // With large text, the whole number fits only without the icon.
        icon={isLargeText ? undefined : 'card-outline'}
        maxFontSizeMultiplier={1.4}
        value={formatWithMask({ text, mask: createGroupingMask }).masked}
        placeholder={groupCardDigits('0'.repeat(length))}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit.run()}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        style={styles.input}
      />
      <Button
        label={t('common.continue')}
        busy={submit.isBusy}
        disabled={isOffline}
        onPress={submit.run}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: textStyles.subheading.fontSize,
    letterSpacing: 1,
    fontVariant: ['tabular-nums'],
  },
});
