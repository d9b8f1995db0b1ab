import type { VideoStream } from '../../services/mediaRoom/types';

/** The view fills its parent, and is silent. */
export interface VideoViewProps {
  stream: VideoStream;
  /** The own picture is drawn above the other person's. */
  whose: 'own' | 'other';
  label: string;
  mirrored?: boolean;
  fit?: 'cover' | 'contain';
}
