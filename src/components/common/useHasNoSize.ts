import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';

/** A covered screen has no size in a browser. FlashList would learn that rows have none, and stop drawing them. */
export const useHasNoSize = () => !useIsFocused() && Platform.OS === 'web';
