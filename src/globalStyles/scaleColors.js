import { colors } from './colors';

const YELLOW = '#FBDD4B';

/** Each air quality band's fill, and the name of the text colour that keeps its contrast on it. */
export const airColors = {
  good: { fill: '#0B7D3E', ink: 'surface' },
  satisfactory: { fill: '#A5D66A', ink: 'ink' },
  moderate: { fill: YELLOW, ink: 'ink' },
  poor: { fill: '#F9A03A', ink: 'ink' },
  veryPoor: { fill: '#D62828', ink: 'surface' },
  severe: { fill: '#861324', ink: 'surface' },
};

/** The four bands of a body scale, from too low to too high. */
export const bodyBandFills = [colors.sky, colors.success, YELLOW, colors.marigold];
