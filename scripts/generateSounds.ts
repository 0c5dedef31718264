import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { AMBIENT_SIGNALS } from './ambientSignals';
import type { SoundId } from '../src/types/sound';

const SAMPLE_RATE_HZ = 24_000;
const DURATION_SECONDS = 4;
const PEAK_AMPLITUDE = 31_000;
const FADE_SECONDS = 0.004;

/** Amplitudes of the first harmonics, starting at the fundamental. */
const SQUARE_HARMONICS = [1, 0, 1 / 3, 0, 1 / 5];
const REED_HARMONICS = [0.7, 1, 0.9, 0.7, 0.5, 0.4, 0.3];

const BELL_PARTIALS = [
  { frequencyHz: 1180, amplitude: 1 },
  { frequencyHz: 1795, amplitude: 0.5 },
  { frequencyHz: 2840, amplitude: 0.7 },
  { frequencyHz: 4310, amplitude: 0.3 },
];

/**
 * Returns the amplitude at `seconds`. For a seamless loop, `DURATION_SECONDS`
 * must be a multiple of the signal's period.
 */
type Signal = (seconds: number) => number;

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

function sumHarmonics(cycleCount: number, amplitudes: number[]): number {
  return amplitudes.reduce(
    (sum, amplitude, index) =>
      sum + amplitude * getSine(cycleCount * (index + 1)),
    0,
  );
}

/** Returns 1 for the first `onSeconds` and then 0, with click-free edges. */
function getGateGain(seconds: number, onSeconds: number): number {
  const edgeDistanceSeconds = Math.min(seconds, onSeconds - seconds);
  return Math.min(1, Math.max(0, edgeDistanceSeconds / FADE_SECONDS));
}

const SIGNALS: Record<SoundId, Signal> = {
  // Two tones a minor third apart. The upper sweeps 900 ± 360 Hz.
  air_raid(seconds) {
    const sweepCycleCount =
      ((360 * DURATION_SECONDS) / (2 * Math.PI)) *
      getSine(seconds / DURATION_SECONDS);
    const cycleCount = 900 * seconds - sweepCycleCount;
    return Math.tanh(
      1.4 * sumHarmonics(cycleCount, SQUARE_HARMONICS) +
        0.8 * sumHarmonics((cycleCount * 5) / 6, SQUARE_HARMONICS),
    );
  },

  // One horn blast a second, whose pitch rises quickly to 440 Hz.
  klaxon(seconds) {
    const blastSeconds = seconds % 1;
    const cycleCount = 440 * blastSeconds + 18 * Math.exp(-10 * blastSeconds);
    return (
      getGateGain(blastSeconds, 0.78) *
      Math.tanh(2.5 * sumHarmonics(cycleCount, REED_HARMONICS))
    );
  },

  // An electric bell: inharmonic partials, struck 16 times a second.
  bell(seconds) {
    const strikePhase = (seconds * 16) % 1;
    const envelope =
      0.45 + 0.55 * Math.min(strikePhase / 0.05, (1 - strikePhase) / 0.95);
    const tone = BELL_PARTIALS.reduce(
      (sum, { frequencyHz, amplitude }) =>
        sum + amplitude * getSine(frequencyHz * seconds),
      0,
    );
    return envelope * Math.tanh(1.6 * tone);
  },

  // Groups of three beeps of a 520 Hz square wave.
  pulse(seconds) {
    return (
      getGateGain(seconds % 1, 0.75) *
      getGateGain(seconds % 0.25, 0.19) *
      sumHarmonics(520 * seconds, SQUARE_HARMONICS)
    );
  },
};

function renderSamples(signal: Signal): number[] {
  return Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
    signal(index / SAMPLE_RATE_HZ),
  );
}

function writeWaveFile(path: string, samples: number[]): void {
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const normalizedSamples = Int16Array.from(samples, (value) =>
    Math.round((value / peak) * PEAK_AMPLITUDE),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', normalizedSamples);
  writeFileSync(path, waveFile.toBuffer());
}

for (const [soundId, signal] of Object.entries(SIGNALS)) {
  writeWaveFile(`assets/sounds/${soundId}.wav`, renderSamples(signal));
}

for (const [soundId, renderLoop] of Object.entries(AMBIENT_SIGNALS)) {
  writeWaveFile(
    `assets/sounds/ambient/${soundId}.wav`,
    renderLoop(SAMPLE_RATE_HZ),
  );
}
