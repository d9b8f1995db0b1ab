import { radius, size, type Palette } from '../../theme';

/** A day or a time: an outlined tile that fills when it is chosen. */
export const choiceStyles = (colors: Palette) =>
  ({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      borderWidth: size.rule,
      borderColor: colors.rule,
      backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
    chosenText: { color: colors.onPrimary },
  }) as const;
