import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Halo, Heading, Text, useAnnouncement } from '../common';

interface Props {
  /** The specialist's initials, or the place in the queue. */
  emblem: string;
  title: string;
  news?: string | false;
}

/** What the patient is waiting for. Screen readers are told each time it changes. */
export function WaitingStatus({ emblem, title, news }: Props) {
  const { t } = useTranslation();
  useAnnouncement(news ? `${title}. ${news}` : title);
  return (
    <View style={styles.status}>
      <Halo text={emblem} />
      <View role="status" aria-live="polite">
        <Heading centered>{title}</Heading>
        {news ? (
          <Text variant="strong" tone="primary" centered>
            {news}
          </Text>
        ) : null}
      </View>
      <Text variant="secondary" centered>
        {t('call.waiting.keepOpen')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: space.sm } });
