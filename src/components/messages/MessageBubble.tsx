import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownMessage } from '../../hooks/useThreads';
import { useConnection } from '../../store/connection';
import { cx, radius, size, softShadow, space, themedStyles } from '../../theme';
import { formatTime } from '../../utils/format';
import { Icon, Text } from '../common';
import { Photo, SentPhoto } from './Photo';

interface Props {
  message: ShownMessage;
  /** From the reader's side of the thread, which for a coordinator includes colleagues. */
  outgoing: boolean;
  author: string;
}

export function MessageBubble({ message, outgoing, author }: Props) {
  const styles = useStyles();
  const pending = 'pendingLocal' in message;
  const photos = pending
    ? message.photos.map((base64, index) => <Photo key={index} base64={base64} number={index + 1} />)
    : message.attachmentUrls.map((url, index) => <SentPhoto key={url} url={url} number={index + 1} />);

  return (
    <View style={cx(styles, 'message', { atRight: outgoing })}>
      {photos.length > 0 && <View style={cx(styles, 'photos', { fromRight: outgoing })}>{photos}</View>}
      {message.body !== '' && (
        <View style={cx(styles, 'bubble', { incoming: !outgoing, outgoing, pending })}>
          <Text selectable style={outgoing && !pending && styles.onOutgoing}>
            {message.body}
          </Text>
        </View>
      )}
      {pending ? (
        !message.refusal && <PendingMark />
      ) : (
        <Text variant="secondary" style={styles.byline}>
          {author} · {formatTime(message.sentAt)}
        </Text>
      )}
    </View>
  );
}

function PendingMark() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useConnection(({ status }) => status === 'online');
  return (
    <View style={[styles.mark, styles.byline]}>
      <Icon name="clock" tone="warning" size={size.iconSmall} />
      <Text variant="secondary" tone="warning">
        {t(online ? 'messages.pending' : 'messages.pendingOffline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { maxWidth: '86%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: space.xs },
  atRight: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  photos: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  fromRight: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  incoming: { borderBottomLeftRadius: radius.small, backgroundColor: colors.card, ...softShadow(colors) },
  outgoing: { borderBottomRightRadius: radius.small, backgroundColor: colors.primary },
  pending: { backgroundColor: colors.tones.neutral.tint },
  onOutgoing: { color: colors.onPrimary },
  byline: { maxWidth: '100%', paddingHorizontal: space.xs },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
