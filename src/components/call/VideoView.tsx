import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from './videoViewProps';

export function VideoView({ stream, whose, label, mirrored = false, fit = 'cover' }: VideoViewProps) {
  return (
    <RTCView
      accessible
      role="img"
      aria-label={label}
      streamURL={stream.toURL()}
      mirror={mirrored}
      objectFit={fit}
      zOrder={whose === 'own' ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
