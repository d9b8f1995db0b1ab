import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { ThreadList } from '../../components/messages/ThreadList';
import type { TabProps } from '../../navigation/routes';

export function MessagesScreen({ navigation }: TabProps<'Messages'>) {
  const { t } = useTranslation();
  const write = (
    <Button icon="edit-3" label={t('messages.newMessage')} onPress={() => navigation.navigate('NewThread')} />
  );
  return (
    <Screen root scroll={false} title={t('messages.title')} footer={write}>
      <ThreadList onOpen={(threadId) => navigation.navigate('Thread', { threadId })} />
    </Screen>
  );
}
