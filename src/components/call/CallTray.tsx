import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaRoom, useRoomState } from '../../hooks/useMediaRoom';
import { radius, size, space, themedStyles } from '../../theme';
import { Button, PlainDialog } from '../common';
import { CallControl } from './CallControl';
import { DeviceProblem } from './DeviceProblem';
import { hasFailed, useDeviceSwitches } from '../../hooks/useDeviceSwitches';

const DEVICES = ['microphone', 'camera'] as const;
type Device = (typeof DEVICES)[number];

export function CallTray() {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useMediaRoom();
  const switches = useDeviceSwitches();
  const facing = useRoomState((state) => state.choices.facing);
  const [wanted, setWanted] = useState<Device | null>(null);
  const wantedHasFailed = useRoomState((state) => wanted !== null && hasFailed(state[wanted]));

  function toggle(device: Device) {
    setWanted(switches[device].off ? device : null);
    switches[device].onPress();
  }

  return (
    <View style={styles.tray}>
      {DEVICES.map((device) => (
        <CallControl key={device} {...switches[device]} onPress={() => toggle(device)} />
      ))}
      <CallControl
        icon="refresh-cw"
        label={t('call.controls.flipShort')}
        spokenLabel={t('call.controls.flip')}
        disabled={switches.camera.off}
        onPress={() => room.choose({ facing: facing === 'user' ? 'environment' : 'user' })}
      />
      <CallControl hangsUp icon="phone-off" label={t('call.controls.hangUp')} onPress={room.hangUp} />

      <PlainDialog visible={wantedHasFailed} title={t('call.check.title')} onDismiss={() => setWanted(null)}>
        <DeviceProblem />
        <Button label={t('visits.returnToCall')} onPress={() => setWanted(null)} />
      </PlainDialog>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    marginTop: space.sm,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.header,
    borderWidth: size.rule,
    borderColor: colors.rule,
    backgroundColor: colors.overVideo,
  },
}));
