import { MESSAGE_MAX_CHARACTERS, MESSAGE_MAX_PHOTOS } from '@hemstund/contract';
import { threadDraft } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '../../components/common';
import { FormField } from '../../components/common/FormField';
import { Attachments } from '../../components/messages/Attachments';
import { ClinicHoursNotice } from '../../components/messages/ClinicHoursNotice';
import { useAttachments } from '../../hooks/useAttachments';
import { keptDraft, useKeptDraft } from '../../hooks/useKeptDraft';
import { useOutboxActions } from '../../hooks/useOutbox';
import type { StackProps } from '../../navigation/routes';

const BLANK = { subject: '', body: '', photos: [] };

export function NewThreadScreen({ navigation, route }: StackProps<'NewThread'>) {
  const { t } = useTranslation();
  const { send } = useOutboxActions();
  const { control, formState, ...form } = useForm({
    resolver: zodResolver(threadDraft),
    defaultValues: { ...BLANK, ...keptDraft(route.name) },
  });
  const attachments = useAttachments(useController({ control, name: 'photos' }).field);
  useKeptDraft(route.name, form.subscribe);

  const submit = form.handleSubmit(async ({ subject, ...draft }) => {
    const threadId = randomUUID();
    try {
      await send({ id: threadId, subject, isNew: true }, draft);
      form.reset(BLANK);
      navigation.replace('Thread', { threadId });
    } catch {
      form.setError('root', { type: 'notSaved' });
    }
  });

  const footer = (
    <>
      {formState.errors.root && <Notice kind="error" text={t('messages.notSaved')} />}
      <Button
        icon="send"
        label={t('messages.send')}
        onPress={submit}
        busy={formState.isSubmitting || attachments.busy}
      />
    </>
  );

  return (
    <Screen title={t('messages.newMessage')} footer={footer}>
      <FormField
        control={control}
        name="subject"
        label={t('messages.subject')}
        hint={t('messages.subjectHint')}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormField
        control={control}
        name="body"
        label={t('messages.message')}
        maxCharacters={MESSAGE_MAX_CHARACTERS}
        multiline
      />
      <Attachments {...attachments} />
      {attachments.photos.length < MESSAGE_MAX_PHOTOS && (
        <Button
          kind="secondary"
          icon="image"
          label={t('messages.photos.add')}
          onPress={attachments.add}
          busy={attachments.busy}
        />
      )}
      <ClinicHoursNotice />
    </Screen>
  );
}
