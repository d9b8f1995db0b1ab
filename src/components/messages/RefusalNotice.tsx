import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/errors';
import { useOutboxActions } from '../../hooks/useOutbox';
import type { PendingMessage } from '../../services/outbox/outbox';
import { space } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Button, ConfirmDialog, Notice } from '../common';

interface Props {
  message: PendingMessage;
  onDiscarded: () => void;
}

/** Says why the server refused a message, if it did, and lets its writer decide what becomes of it. */
export function RefusalNotice({ message: { id, body, photos, refusal }, onDiscarded }: Props) {
  const { t } = useTranslation();
  const { sendAgain, discard } = useOutboxActions();
  const [asking, setAsking] = useState(false);
  if (!refusal) return null;

  return (
    <Notice kind="error" title={t('messages.notSent')} text={errorText(new ApiError(refusal))}>
      <View style={styles.choices}>
        <Button compact kind="text" label={t('messages.discard.action')} onPress={() => setAsking(true)} />
        {body !== '' && photos.length > 0 ? (
          <Button
            compact
            kind="text"
            label={t('messages.sendWithoutPhotos')}
            onPress={() => sendAgain(id, { photos: [] })}
          />
        ) : (
          <Button compact kind="text" label={t('common.retry')} onPress={() => sendAgain(id)} />
        )}
      </View>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('messages.discard.title')}
        text={t('messages.discard.text')}
        confirmLabel={t('messages.discard.confirm')}
        onConfirm={() => discard(id).then(onDiscarded)}
        onDismiss={() => setAsking(false)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginVertical: -space.sm },
});
