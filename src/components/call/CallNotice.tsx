import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CallTheme, FRAME_TEXT_SCALE, size, space } from '../../theme';
import { Halo, Text, useAnnouncement } from '../common';
import { initialsOf } from '../common/Initials';
import { CallBackdrop } from './CallBackdrop';

interface Props extends PropsWithChildren {
  name: string;
  title: string;
  text: string;
  ringing?: boolean;
}

/** A whole dark screen about a call that rings or has ended. Its children are the ways forward. */
export function CallNotice({ name, title, text, ringing = false, children }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForHalo = height / fontScale > 3 * size.halo;
  useAnnouncement(title);

  return (
    <CallTheme>
      <CallBackdrop>
        <ScrollView contentContainerStyle={styles.column}>
          <View style={styles.news}>
            {hasRoomForHalo && <Halo text={initialsOf(name)} breathing={ringing} />}
            <View role="alert" aria-live="assertive" style={styles.words}>
              <Text
                variant="title"
                role="heading"
                aria-level={1}
                centered
                maxFontSizeMultiplier={FRAME_TEXT_SCALE}
              >
                {title}
              </Text>
              <Text tone="neutral" centered>
                {text}
              </Text>
            </View>
          </View>
          {children}
        </ScrollView>
      </CallBackdrop>
    </CallTheme>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.md,
    padding: space.md,
  },
  news: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  words: { gap: space.sm },
});
