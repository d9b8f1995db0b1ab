import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

/** Every font the app draws with, for expo-font to load before the splash hides. */
export const FONT_FILES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, ...Feather.font };

export const fontFamily = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
};

export const typeScale = {
  title: { fontFamily: fontFamily.semiBold, fontSize: 26, lineHeight: 36 },
  heading: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 21 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 21 },
  badge: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 18 },
};

/** How far text may grow in the header and the tab bar, which would otherwise crowd out the content. */
export const FRAME_TEXT_SCALE = 1.3;
