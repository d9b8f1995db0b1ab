import { useLayoutEffect, useRef } from 'react';
import type { VideoViewProps } from './videoViewProps';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function VideoView({ stream, whose, label, mirrored = false, fit = 'cover' }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);

  useLayoutEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  return (
    <div role="img" aria-label={label} style={FILL}>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        disablePictureInPicture={whose === 'own'}
        style={{ ...FILL, objectFit: fit, transform: mirrored ? 'scaleX(-1)' : undefined }}
      />
    </div>
  );
}
