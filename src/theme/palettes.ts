/** What a badge, a notice or an icon tile means. */
export type Tone = 'primary' | 'forward' | 'info' | 'good' | 'warning' | 'error' | 'neutral';
export type Scheme = 'light' | 'dark';

const INDIGO = {
  light: {
    fill: '#4F46C8',
    onFill: '#FFFFFF',
    ink: '#4F46C8',
    tint: '#EEEDFC',
    from: '#3F38A8',
    to: '#6257D9',
  },
  dark: {
    fill: '#B0A8FF',
    onFill: '#1A1650',
    ink: '#C0BAFF',
    tint: '#2B2950',
    from: '#262262',
    to: '#433AA6',
  },
};

const CORAL = {
  light: {
    fill: '#C2451E',
    onFill: '#FFFFFF',
    ink: '#B23E19',
    tint: '#FDEEE8',
    from: '#9E3414',
    to: '#C2451E',
  },
  dark: {
    fill: '#FF9B7A',
    onFill: '#3A1204',
    ink: '#FFAD92',
    tint: '#402720',
    from: '#5E1F0C',
    to: '#933416',
  },
};

const GROUNDS = {
  light: {
    page: '#F7F7FB',
    card: '#FFFFFF',
    rule: '#E6E7F0',
    outline: '#868BA3',
    text: '#22243A',
    textSecondary: '#5C6178',
    shadow: 'rgba(34, 36, 58, 0.07)',
  },
  dark: {
    page: '#12131C',
    card: '#1C1D2A',
    rule: '#2F3144',
    outline: '#767B94',
    text: '#ECEDF4',
    textSecondary: '#A9ADC0',
    shadow: 'rgba(0, 0, 0, 0.35)',
  },
};

const SIGNALS = {
  light: {
    good: { ink: '#17703F', tint: '#E4F5EB' },
    warning: { ink: '#7A4E00', tint: '#FCF1DA' },
    error: { ink: '#B3261E', tint: '#FCEAE8' },
    neutral: { ink: '#545970', tint: '#E9EAF2' },
  },
  dark: {
    good: { ink: '#7FD8A4', tint: '#173325' },
    warning: { ink: '#F2C56B', tint: '#382D14' },
    error: { ink: '#FFB0A8', tint: '#42201F' },
    neutral: { ink: '#B9BDCE', tint: '#2A2C3D' },
  },
};

const IN_BOTH_SCHEMES = {
  onHeader: '#FFFFFF',
  headerGlow: 'rgba(255, 255, 255, 0.06)',
  headerTrack: 'rgba(255, 255, 255, 0.3)',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  scrim: 'rgba(10, 11, 18, 0.66)',
  overVideo: 'rgba(18, 19, 28, 0.94)',
  controlOverVideo: 'rgba(255, 255, 255, 0.16)',
  // A scanner needs dark on light, whatever the scheme.
  qrInk: '#000000',
  qrPaper: '#FFFFFF',
};

function mixPalette(scheme: Scheme, primaryHue: typeof INDIGO, forwardHue: typeof INDIGO) {
  const primary = primaryHue[scheme];
  const forward = forwardHue[scheme];
  // Indigo for everyone, since in the staff's coral a plain fact would pass for an error.
  const info = INDIGO[scheme];
  const tones: Record<Tone, { ink: string; tint: string }> = { primary, forward, info, ...SIGNALS[scheme] };
  return {
    ...GROUNDS[scheme],
    ...IN_BOTH_SCHEMES,
    primary: primary.fill,
    onPrimary: primary.onFill,
    forward: forward.fill,
    onForward: forward.onFill,
    headerFrom: primary.from,
    headerTo: primary.to,
    tones,
  };
}

export type Palette = ReturnType<typeof mixPalette>;

export const patientPalette = (scheme: Scheme) => mixPalette(scheme, INDIGO, CORAL);
export const staffPalette = (scheme: Scheme) => mixPalette(scheme, CORAL, INDIGO);
