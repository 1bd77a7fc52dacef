import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { FieldError } from '@/components/field-error';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { TextField } from '@/components/text-field';
import { sizes } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useAccount } from '@/services/account/account-context';
import { MAX_MESSAGE_LENGTH } from '@/services/trades/offer-values';
import { messageWrite } from '@/services/trades/trade-writes';

export function Composer({ offerId, collectorName }: { offerId: string; collectorName: string }) {
  const { t } = useTranslation('trades');
  const { outbox } = useAccount();
  const getErrorMessage = useErrorMessage();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const body = text.trim();
  useLeaveConfirmation(body !== '', t('confirmations.leave', { returnObjects: true }));

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
  }

  async function sendMessage() {
    const payload = { offerId, collectorName, body, clientId: randomUUID() };
    changeText('');
    try {
      await outbox.submit(messageWrite, payload);
    } catch (error) {
      // Once the field is unmounted, only the outbox can keep the message and show the refusal.
      if (!inputRef.current) return outbox.enqueue(messageWrite, payload);
      // A refused message returns to the field, ahead of anything typed since.
      setText((typedText) => `${body} ${typedText}`.trim());
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Row align="flex-end">
        <TextField
          ref={inputRef}
          hideLabel
          multiline
          numberOfLines={text ? undefined : 1}
          label={t('thread.composer')}
          placeholder={t('thread.composer')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={changeText}
          style={styles.field}
        />
        <IconButton
          icon="arrow-up"
          variant={body ? 'primary' : 'outlined'}
          accessibilityLabel={t('thread.send')}
          disabled={!body}
          onPress={() => void sendMessage()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  button: { width: sizes.button, height: sizes.button },
});
