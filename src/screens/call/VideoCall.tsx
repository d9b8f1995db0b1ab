import type { VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CallBackdrop } from '../../components/call/CallBackdrop';
import { CallFacts } from '../../components/call/CallFacts';
import { CallLabels } from '../../components/call/CallLabels';
import { CallTray } from '../../components/call/CallTray';
import { CallTrouble } from '../../components/call/CallTrouble';
import { Halo } from '../../components/call/Halo';
import { HangUpGuard } from '../../components/call/HangUpGuard';
import { SelfView } from '../../components/call/SelfView';
import { VideoView } from '../../components/call/VideoView';
import { Initials } from '../../components/common';
import { ReasonButton } from '../../components/specialist/ReasonButton';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useOtherName } from '../../hooks/useOtherName';
import { useUser } from '../../hooks/useUser';
import { CallTheme, size, space } from '../../theme';

export function VideoCall({ visit }: { visit: VisitSummary }) {
  const { role } = useUser();
  const name = useOtherName(visit);

  return (
    <CallTheme>
      <CallBackdrop picture={<OtherPicture name={name} />}>
        <ScrollView role="main" contentContainerStyle={styles.overlay}>
          <View style={styles.top}>
            <CallFacts name={name} answeredAt={visit.answeredAt} />
            <View style={styles.corner}>
              <SelfView />
              {role === 'specialist' && <ReasonButton visit={visit} />}
            </View>
          </View>
          <View style={styles.news}>
            <CallLabels name={name} />
            <CallTrouble />
          </View>
        </ScrollView>
        <CallTray />
      </CallBackdrop>
      <HangUpGuard />
    </CallTheme>
  );
}

/** On a wide screen the whole picture is shown, since filling it with an upright one would cut off the face. */
function OtherPicture({ name }: { name: string }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const stream = useRoomState((room) => room.remoteStream);
  const awaited = useRoomState(({ phase }) => phase !== 'live' && phase !== 'lost');

  if (stream) {
    const fit = width > height ? 'contain' : 'cover';
    return <VideoView stream={stream} whose="other" label={t('call.video.other', { name })} fit={fit} />;
  }
  return (
    <View style={styles.portrait}>
      <Halo breathing={awaited}>
        <Initials hero name={name} />
      </Halo>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm },
  top: { flexDirection: 'row', gap: space.sm },
  corner: { alignItems: 'flex-end', gap: space.sm },
  news: { width: '100%', maxWidth: size.dialog, alignSelf: 'center', gap: space.sm },
  portrait: { position: 'absolute', inset: 0, justifyContent: 'center', paddingBottom: size.hangUp },
});
