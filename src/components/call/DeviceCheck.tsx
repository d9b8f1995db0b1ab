import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useConnection } from '../../store/connection';
import { CallTheme, space, type IconName, type Tone } from '../../theme';
import { Badge, Card, Icon, Text } from '../common';
import { LevelMeter } from './LevelMeter';
import { SelfPreview } from './SelfPreview';

const RESULTS = {
  checking: { tone: 'neutral', icon: 'loader' },
  ok: { tone: 'good', icon: 'check' },
  off: { tone: 'neutral', icon: 'minus' },
  denied: { tone: 'error', icon: 'x' },
  missing: { tone: 'error', icon: 'x' },
  busy: { tone: 'error', icon: 'x' },
  offline: { tone: 'error', icon: 'x' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

/** The self-preview, and whether the camera, the microphone and the connection work. */
export function DeviceCheck() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.status === 'online');
  const camera = useRoomState(({ camera, choices }) =>
    choices.cameraOff || choices.soundOnly ? 'off' : camera,
  );
  const microphone = useRoomState(({ microphone, choices }) =>
    microphone === 'ok' && choices.muted ? 'off' : microphone,
  );

  return (
    <Card style={styles.card}>
      <CallTheme>
        <SelfPreview />
      </CallTheme>
      <View role="list" style={styles.lines}>
        <Line icon="video" name={t('call.check.camera')} result={camera} />
        <Line icon="mic" name={t('call.check.microphone')} result={microphone}>
          {microphone === 'ok' && <LevelMeter />}
        </Line>
        <Line icon="wifi" name={t('call.check.connection')} result={online ? 'ok' : 'offline'} />
      </View>
      <Text variant="secondary" centered style={styles.privacy}>
        {t('call.check.private')}
      </Text>
    </Card>
  );
}

interface LineProps extends PropsWithChildren {
  icon: IconName;
  name: string;
  result: keyof typeof RESULTS;
}

function Line({ icon, name, result, children }: LineProps) {
  const { t } = useTranslation();
  return (
    <View role="listitem" style={styles.line}>
      <Icon name={icon} tone="primary" />
      <Text variant="label">{name}</Text>
      {children}
      <View style={styles.result}>
        <Badge {...RESULTS[result]} label={t(`call.check.result.${result}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  lines: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  privacy: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  result: { marginLeft: 'auto', maxWidth: '100%' },
});
