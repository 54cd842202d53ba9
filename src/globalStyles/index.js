export { colors, tones } from './colors';
export { leafCorners, radii, readableColumn, shadows, spacing, TARGET } from './shapes';
