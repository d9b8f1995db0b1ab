import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useHasNoSize } from '../../components/common/useHasNoSize';
import { Composer } from '../../components/messages/Composer';
import { MessageList } from '../../components/messages/MessageList';
import { useThread } from '../../hooks/useThreads';
import { useUser } from '../../hooks/useUser';
import type { StackProps } from '../../navigation/routes';

export function ThreadScreen({ navigation, route }: StackProps<'Thread'>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const thread = useThread(route.params.threadId);
  const { destination, patient, messages, history } = thread;
  const noSuchThread = history.error?.code === 'not_found' || history.error?.code === 'invalid_input';

  function leaveIfNothingRemains() {
    if (destination.isNew && messages.length === 1) navigation.goBack();
  }
  const list = useHasNoSize() ? null : <MessageList {...thread} onDiscarded={leaveIfNothingRemains} />;

  return (
    <Screen
      key={destination.id}
      scroll={messages.length === 0}
      title={destination.subject || t('messages.conversation')}
      subtitle={role === 'patient' ? undefined : patient?.name}
      footer={!noSuchThread && <Composer thread={destination} />}
    >
      {messages.length > 0 ? list : <QueryView query={history}>{() => list}</QueryView>}
    </Screen>
  );
}
