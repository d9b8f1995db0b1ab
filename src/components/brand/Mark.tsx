import { Image } from 'react-native';
import mark from '../../../assets/mark.png';

/** Hemstund's mark. It always stands beside the name, so screen readers skip it. */
export function Mark({ size }: { size: number }) {
  return <Image source={mark} style={{ width: size, height: size }} aria-hidden />;
}
