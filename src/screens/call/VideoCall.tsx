import type { VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CallBackdrop } from '../../components/call/CallBackdrop';
import { CallFacts } from '../../components/call/CallFacts';
import { CallLabels } from '../../components/call/CallLabels';
import { CallTray } from '../../components/call/CallTray';
import { CallTrouble } from '../../components/call/CallTrouble';
import { HangUpGuard } from '../../components/call/HangUpGuard';
import { SelfView } from '../../components/call/SelfView';
import { VideoView } from '../../components/call/VideoView';
import { Halo } from '../../components/common';
import { initialsOf } from '../../components/common/Initials';
import { ReasonButton } from '../../components/specialist/ReasonButton';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useOtherName } from '../../hooks/useOtherName';
import { useUser } from '../../hooks/useUser';
import { CallTheme, cx, radius, size, space } from '../../theme';

export function VideoCall({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { width, height, fontScale } = useWindowDimensions();
  const name = useOtherName(visit);
  const stream = useRoomState((room) => room.remoteStream);
  const phase = useRoomState((room) => room.phase);

  const sideways = width > height;
  const low = height / fontScale < size.lowScreen;
  // Filling a wide screen with an upright picture would cut off the face.
  const fit = sideways ? 'contain' : 'cover';
  // On a low screen the initials and the self-view give way to the news of a drop.
  const crowded = low && (phase === 'reconnecting' || phase === 'lost');
  const portrait = (!stream || phase !== 'live') && !crowded;
  const picture = stream && (
    <>
      {/* The first frame can be seconds behind the sound, and covers this when it comes. */}
      <View style={styles.behind}>
        {phase === 'live' && <Halo text={initialsOf(name)} breathing={false} />}
      </View>
      <VideoView stream={stream} whose="other" label={t('call.video.other', { name })} fit={fit} />
    </>
  );

  return (
    <CallTheme>
      <CallBackdrop picture={picture}>
        <ScrollView role="main" alwaysBounceVertical={false} contentContainerStyle={styles.overlay}>
          <View style={styles.top}>
            <CallFacts name={name} answeredAt={visit.answeredAt} />
            {!crowded && (
              <View style={cx(styles, 'corner', { sideways })}>
                <SelfView />
                {role === 'specialist' && <ReasonButton visit={visit} />}
              </View>
            )}
          </View>
          <View style={cx(styles, 'middle', { portrait, abreast: portrait && sideways && low })}>
            {portrait && <Halo text={initialsOf(name)} breathing={phase !== 'live' && phase !== 'lost'} />}
            <CallLabels fullName={name} />
          </View>
        </ScrollView>
        <ScrollView alwaysBounceVertical={false} style={styles.trouble}>
          <CallTrouble />
        </ScrollView>
        <CallTray />
      </CallBackdrop>
      <HangUpGuard />
    </CallTheme>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, justifyContent: 'center' },
  overlay: { flexGrow: 1, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: space.sm },
  corner: { alignItems: 'flex-end', gap: space.sm },
  sideways: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  middle: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md },
  portrait: { justifyContent: 'center' },
  abreast: { flexDirection: 'row', alignItems: 'center' },
  trouble: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '55%',
    alignSelf: 'center',
    borderRadius: radius.card,
  },
});
