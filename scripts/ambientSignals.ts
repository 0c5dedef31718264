import { createHash } from 'node:crypto';
import type { AmbientSoundId } from '../src/types/sound';

/** A listener recognises the repetition of a shorter stretch of noise. */
const LOOP_SECONDS = 20;

/** Returns white noise from -1 to 1. The same `seed` gives the same samples. */
function createNoise(seed: string, sampleRateHz: number): number[] {
  const sampleCount = LOOP_SECONDS * sampleRateHz;
  const bytes = createHash('shake256', { outputLength: sampleCount * 2 })
    .update(seed)
    .digest();
  return Array.from(
    { length: sampleCount },
    (_, index) => bytes.readInt16LE(index * 2) / 2 ** 15,
  );
}

/** `cutoff` is a fraction of the sample rate. */
function applyLowPass(samples: number[], cutoff: number): number[] {
  const coefficient = 1 - Math.exp(-2 * Math.PI * cutoff);
  let output = 0;
  const filterSample = (input: number) =>
    (output += coefficient * (input - output));
  // The second pass starts in the state in which the loop ends, without a click.
  samples.forEach(filterSample);
  return samples.map(filterSample);
}

function applyBandPass(
  samples: number[],
  lowCutoff: number,
  highCutoff: number,
): number[] {
  const lowBand = applyLowPass(samples, lowCutoff);
  return applyLowPass(
    samples.map((value, index) => value - (lowBand[index] ?? 0)),
    highCutoff,
  );
}

/** Returns a sine with `cycleCount` whole cycles in one loop. */
function getLoopSine(index: number, length: number, cycleCount: number) {
  return Math.sin((2 * Math.PI * cycleCount * index) / length);
}

// A phone's speaker reproduces little below 200 Hz, so both stay above that.
export const AMBIENT_SIGNALS: Record<
  AmbientSoundId,
  (sampleRateHz: number) => number[]
> = {
  // A steady hiss that swells slowly, and about 50 drops a second.
  rain(rateHz) {
    const hiss = applyBandPass(
      createNoise('hiss', rateHz),
      400 / rateHz,
      2500 / rateHz,
    );
    const impacts = createNoise('impacts', rateHz).map((value) =>
      Math.max(0, value - (1 - 100 / rateHz)),
    );
    const dropEnvelope = applyLowPass(impacts, 40 / rateHz);
    const peak = dropEnvelope.reduce((max, value) => Math.max(max, value));
    const splash = applyBandPass(
      createNoise('splash', rateHz),
      1200 / rateHz,
      5000 / rateHz,
    );
    return hiss.map((value, index) => {
      const swell = 1 + 0.08 * getLoopSine(index, hiss.length, 3);
      const dropGain = (3 * (dropEnvelope[index] ?? 0)) / peak;
      return swell * value + dropGain * (splash[index] ?? 0);
    });
  },

  // Rushing air that the blades modulate at 21 Hz, and the motor's hum.
  fan(rateHz) {
    const air = applyLowPass(
      applyBandPass(createNoise('air', rateHz), 200 / rateHz, 600 / rateHz),
      1800 / rateHz,
    );
    return air.map((value, index) => {
      const getTone = (frequencyHz: number) =>
        getLoopSine(index, air.length, frequencyHz * LOOP_SECONDS);
      return value * (1 + 0.1 * getTone(21)) + 0.02 * getTone(210);
    });
  },
};
