import { countCharacters, MESSAGE_MAX_CHARACTERS, type MessageDraft } from '@hemstund/contract';
import { messageDraft } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useAttachments } from '../../hooks/useAttachments';
import { keptDraft, useKeptDraft } from '../../hooks/useKeptDraft';
import { useOutboxActions } from '../../hooks/useOutbox';
import { noteTouch } from '../../services/activity';
import type { Destination } from '../../services/outbox/outbox';
import { radius, size, space, themedStyles, typeScale, useColors } from '../../theme';
import { IconButton, Notice, Text } from '../common';
import { Attachments } from './Attachments';

const BLANK: MessageDraft = { body: '', photos: [] };
const COUNTER_FROM_CHARACTERS = 0.9 * MESSAGE_MAX_CHARACTERS;

/** The foot of a thread, where the next message is written. */
export function Composer({ thread }: { thread: Destination }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { body, attachments, notSaved, submit } = useReplyForm(thread);

  return (
    <>
      {notSaved && <Notice kind="error" text={t('messages.notSaved')} />}
      <Attachments {...attachments} />
      <Counter length={countCharacters(body.value)} />
      <View style={styles.row}>
        <IconButton
          icon="image"
          label={t('messages.photos.add')}
          onPress={attachments.add}
          disabled={attachments.busy}
        />
        <TextInput
          multiline
          value={body.value}
          onChangeText={body.onChange}
          onChange={noteTouch}
          aria-label={t('messages.message')}
          placeholder={t('messages.write')}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
        />
        <View style={styles.send}>
          <IconButton icon="send" label={t('messages.send')} color={colors.onForward} {...submit} />
        </View>
      </View>
    </>
  );
}

function useReplyForm(thread: Destination) {
  const { send } = useOutboxActions();
  const { control, formState, handleSubmit, reset, setError, subscribe } = useForm({
    resolver: zodResolver(messageDraft),
    defaultValues: { ...BLANK, ...keptDraft(thread.id) },
  });
  const body = useController({ control, name: 'body' }).field;
  const attachments = useAttachments(useController({ control, name: 'photos' }).field);
  useKeptDraft(thread.id, subscribe);

  function clear() {
    reset(BLANK);
    attachments.clearNotice();
  }
  const onPress = handleSubmit((draft) =>
    send(thread, draft).then(clear, () => setError('root', { type: 'notSaved' })),
  );
  const submit = { onPress, disabled: formState.isSubmitting || attachments.busy };
  return { body, attachments, submit, notSaved: Boolean(formState.errors.root) };
}

function Counter({ length }: { length: number }) {
  const { t } = useTranslation();
  const count = `${length}/${MESSAGE_MAX_CHARACTERS}`;
  if (length > MESSAGE_MAX_CHARACTERS)
    return <Notice kind="error" title={count} text={t('errors.field.too_long')} />;
  return (
    length >= COUNTER_FROM_CHARACTERS && (
      <Text variant="secondary" centered>
        {count}
      </Text>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginLeft: -space.sm },
  input: {
    ...typeScale.body,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    flex: 1,
    minHeight: size.touch,
    maxHeight: size.textArea + space.md,
    marginLeft: -space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md - size.rule,
    borderWidth: size.rule,
    borderColor: colors.outline,
    borderRadius: size.touch / 2,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.primary,
  },
  send: { borderRadius: radius.round, backgroundColor: colors.forward },
}));
