export const colors = {
  // The one accent, for fills and outlines. Text and icons take primaryText.
  primary: '#C8450F',
  primaryText: '#B03C0B',
  primarySoft: '#FFF0E7',
  ink: '#252B33',
  muted: '#535E6C',
  disabled: '#E4E9F0',
  bg: '#F4F7FC',
  surface: '#FFFFFF',
  strip: '#E8F0FA',
  zebra: '#F2F6FC',
  outline: '#778496',
  line: '#D8E1EE',
  success: '#17703F',
  successSoft: '#E3F4E9',
  info: '#1F5A96',
  infoSoft: '#E0ECFB',
  warn: '#7A5200',
  warnSoft: '#FFEBB5',
  danger: '#B3222F',
  dangerSoft: '#FDECEE',
  night: '#1A1F26',
  nightRaised: '#39424E',
  onNight: '#C9D3E0',
  endCall: '#D62828',
  scrim: '#1A1F2699',
  // For drawings and scales, never text.
  marigold: '#F7953F',
  peach: '#FFD7BD',
  sky: '#C6D9F1',
};

/** Pairs of colour names that keep their contrast, for tags, wells and notes. */
export const tones = {
  primary: { fill: 'primarySoft', ink: 'primaryText' },
  solid: { fill: 'primary', ink: 'surface' },
  success: { fill: 'successSoft', ink: 'success' },
  info: { fill: 'infoSoft', ink: 'info' },
  warn: { fill: 'warnSoft', ink: 'warn' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  neutral: { fill: 'disabled', ink: 'muted' },
};
