import { bandOn, BMI_SCALE, isForChild, scaleFor, weightAtBmi } from '../../../rules/bodyScales';
import { FIVE_FEET_CM, roundTo } from '../../../rules/calculators';

const BAND_TONES = { normal: 'success', fit: 'success', average: 'info' };

/** A scale's second band, which is the one to be in, with the last value that it holds. */
const bestBand = ({ bands, edges }) => ({
  name: bands[1],
  from: edges[1],
  to: roundTo(edges[2] - 0.1, 1),
});

/** The band that a metric falls in, if it is of a kind and an age that has any. */
export const verdictOn = (metric, member) => {
  const scale = scaleFor(metric, member);
  if (!scale) return undefined;
  const band = bandOn(scale, metric.value);
  return { band, tone: BAND_TONES[band] ?? 'warn', best: bestBand(scale) };
};

/** What goes with a result: a `scale` or energy bars, the figures for its `meaning`, and a `caution`. */
export const explain = (metric, member) => {
  const { kind, inputs } = metric;
  if (isForChild(metric, member)) return { caution: kind === 'bmi' ? 'childBmi' : 'forAdults' };

  const weightAt = bmi => weightAtBmi(bmi, inputs.heightCm);
  const normal = bestBand(BMI_SCALE);
  const meaning = { from: Math.ceil(weightAt(normal.from)), to: Math.floor(weightAt(normal.to)) };

  switch (kind) {
    case 'bmi':
      return { meaning, scale: BMI_SCALE, caution: 'indian' };
    case 'bodyfat':
      return { meaning, scale: scaleFor(metric, member) };
    case 'ideal_weight':
      return inputs.heightCm > FIVE_FEET_CM
        ? { meaning, scale: { ...BMI_SCALE, edges: BMI_SCALE.edges.map(weightAt) } }
        : { meaning, caution: 'short' };
    default:
      return { meaning, hasEnergyBars: true };
  }
};
