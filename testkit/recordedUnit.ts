import { z } from 'zod';
import { COMBO, type Personality } from '../src/services/standIn/personalities';
import type { Scene } from '../src/services/standIn/scenes';
import { clamp, KHZ } from '../src/services/units';

const SAMPLE_RANGE_DB = 127.5;
/** A configuration line has seven digits of kHz. */
const MAX_FREQ_HZ = 9_999_999 * KHZ;

function faultOf(sweep: unknown, points: number): string | undefined {
  if (!Array.isArray(sweep)) return 'is not a list of levels';
  if (sweep.length !== points) return `has ${sweep.length} levels, but points is ${points}`;
  const bin = sweep.findIndex((it) => !(typeof it === 'number' && it >= -300 && it <= 100));
  return bin < 0
    ? undefined
    : `level ${bin} is ${JSON.stringify(sweep[bin]).slice(0, 20)}, and not a number from -300 to 100`;
}

const recordingSchema = z
  .object({
    startHz: z.number().min(KHZ),
    stepHz: z.number().min(KHZ).max(99_999_999),
    points: z.number().int().min(2).max(65_535),
    sweepsDbm: z.custom<number[][]>(
      (it) => Array.isArray(it) && it.length > 0,
      'needs one sweep or more',
    ),
    sweepIntervalMs: z.number().positive().nullish(),
  })
  .superRefine(({ startHz, stepHz, points, sweepsDbm }, context) => {
    // Only the first fault is looked for, since a large file may hold millions.
    const odd = sweepsDbm.findIndex((sweep) => faultOf(sweep, points));
    if (odd >= 0) {
      context.addIssue({
        code: 'custom',
        path: ['sweepsDbm', odd],
        message: faultOf(sweepsDbm[odd], points),
      });
    }
    if (startHz + points * stepHz > MAX_FREQ_HZ) {
      context.addIssue({ code: 'custom', path: ['startHz'], message: 'the bins pass 9999 MHz' });
    }
  });

export type Recording = z.infer<typeof recordingSchema>;

/** Throws an error that names the first field at fault. */
export function parseRecording(json: unknown): Recording {
  const { data, error } = recordingSchema.safeParse(json);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/** A unit that sits on the recording's bins, as nearly as whole kHz and Hz allow. */
export function recordingPersonality(recording: Recording): Personality {
  const { points, sweepsDbm, sweepIntervalMs } = recording;
  const startHz = Math.round(recording.startHz / KHZ) * KHZ;
  const home = { startHz, stepHz: Math.round(recording.stepHz), points };
  const limits = { minFreqHz: KHZ, maxFreqHz: MAX_FREQ_HZ, maxSpanHz: MAX_FREQ_HZ };

  let [lowest, highest] = [Infinity, -Infinity];
  for (const sweep of sweepsDbm) {
    [lowest, highest] = [Math.min(lowest, ...sweep), Math.max(highest, ...sweep)];
  }
  // A sample is one byte, so the offset field moves its range over the recording's levels.
  const offsets = [Math.ceil(highest), Math.floor(lowest + SAMPLE_RANGE_DB)];
  if (offsets[0] > offsets[1]) {
    throw new Error(
      `its levels span more than the ${SAMPLE_RANGE_DB} dB that an analyzer can send`,
    );
  }
  return {
    ...COMBO,
    modules: [{ code: 3, ...limits, home }],
    activeModule: 0,
    sweepMs: () => Math.min(sweepIntervalMs ?? Infinity, 1000, 2.2 * points),
    offsetDb: clamp(0, offsets[0], offsets[1]),
    calculator: 0,
    isOnHold: true,
  };
}

/** Plays the sweeps once, in order. Bins other than the recording's read its nearest one. */
export function recordingScene({ startHz, stepHz, points, sweepsDbm }: Recording): Scene {
  let next = 0;
  return (bins) => {
    const sweep = sweepsDbm[next++];
    if (!sweep || (bins.points === points && Math.abs(bins.startHz - startHz) < KHZ)) return sweep;
    return Array.from({ length: bins.points }, (_, bin) => {
      const nearest = Math.round((bins.startHz + bin * bins.stepHz - startHz) / stepHz);
      return sweep[clamp(nearest, 0, points - 1)];
    });
  };
}
