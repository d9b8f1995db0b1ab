export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, tile: 16, card: 20, header: 28, pill: 32, round: 999 } as const;

export const size = {
  rule: 1,
  border: 2,
  track: 4,
  dot: 8,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  touch: 48,
  tile: 48,
  tileHero: 80,
  button: 52,
  dayTileWidth: 60,
  dayTileHeight: 64,
  tabBar: 64,
  rootHeader: 98,
  callControl: 52,
  hangUp: 64,
  halo: 136,
  selfView: 168,
  lowScreen: 640,
  ring: 76,
  ringLarge: 128,
  ringStroke: 6,
  textArea: 112,
  thumbnail: 72,
  photo: 88,
  /** The least room that words get beside something else, before they move to a line of their own. */
  textColumn: 140,
  qrCode: 232,
  /** The narrowest screen on which two cards stand side by side. */
  twoColumns: 350,
  dialog: 420,
  pane: 480,
  column: 600,
  /** The window's width from which two lists stand side by side. */
  twoLists: 900,
  wideColumn: 1120,
} as const;
