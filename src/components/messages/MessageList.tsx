import { clinicDayOf, MINUTE_MS } from '@hemstund/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { OpenThread, ShownMessage } from '../../hooks/useThreads';
import { useUser } from '../../hooks/useUser';
import { space } from '../../theme';
import { formatDay } from '../../utils/format';
import { Button, LoadingState, Notice, Text } from '../common';
import { MessageBubble } from './MessageBubble';
import { RefusalNotice } from './RefusalNotice';

/** A new message scrolls into view for a reader who is within half a screen of the end. */
const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

interface Props extends OpenThread {
  onDiscarded: () => void;
}

export function MessageList({ messages, history, patient, onDiscarded }: Props) {
  const user = useUser();
  const now = useNow(MINUTE_MS);
  const describe = useAuthorship(patient?.id);
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const last = messages.at(-1);
  const justWrittenId = last && 'pendingLocal' in last ? last.id : null;
  const awaitsReply = user.role === 'patient' && last && describe(last).outgoing;

  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd();
  }, [justWrittenId]);

  function renderItem({ item, index }: { item: ShownMessage; index: number }) {
    const before = messages[index - 1];
    const startsDay = !before || clinicDayOf(before.sentAt) < clinicDayOf(item.sentAt);
    return (
      <View style={styles.item}>
        {startsDay && (
          <Text variant="label" tone="neutral" centered>
            {formatDay(item.sentAt, now)}
          </Text>
        )}
        <MessageBubble message={item} {...describe(item)} />
        {'pendingLocal' in item && <RefusalNotice key={item.id} message={item} onDiscarded={onDiscarded} />}
        {/* As the list's footer, this would start out of sight in a short thread. */}
        {item === last && awaitsReply && <WhatHappensNext />}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderItem}
      onStartReached={() => history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<Earlier history={history} />}
    />
  );
}

function useAuthorship(patientId: string | undefined) {
  const { t } = useTranslation();
  const user = useUser();
  return (message: ShownMessage) => {
    if ('pendingLocal' in message || message.sender.id === user.id)
      return { outgoing: true, author: t('messages.you') };
    if (user.role === 'patient')
      return { outgoing: false, author: t('messages.clinicSender', message.sender) };
    return {
      outgoing: patientId !== undefined && message.sender.id !== patientId,
      author: message.sender.name,
    };
  };
}

function Earlier({ history }: Pick<OpenThread, 'history'>) {
  const { t } = useTranslation();
  if (history.isFetchingNextPage) return <LoadingState />;
  const retry = () => (history.data ? history.fetchNextPage() : history.refetch());
  return (
    <View style={styles.item}>
      {(history.isLoadingError || history.isFetchNextPageError) && (
        <Notice kind="warning" text={t('messages.earlierNotLoaded')}>
          <Button compact kind="text" label={t('common.retry')} onPress={retry} />
        </Notice>
      )}
    </View>
  );
}

function WhatHappensNext() {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" centered>
      {t('messages.clinicHours')} {t('common.emergency')}
    </Text>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
