import { Stitcher } from '../src/services/analyzer/plan/stitcher';
import { Framer } from '../src/services/analyzer/wire/framer';
import { toLevels } from '../src/services/analyzer/wire/levels';
import { parseMessage, type Facts } from '../src/services/analyzer/wire/messages';
import type { Bins } from '../src/services/analyzer/wire/subBand';
import type { Recording } from '../testkit/recordedUnit';

export interface Capture {
  /** Absent when the bytes hold no sweep whose frequencies are known. */
  recording?: Recording;
  /** How many lines it holds of each kind. */
  lines: Record<string, number>;
  /** Whole sweeps that are part of no frame: stale ones, and those of other ranges. */
  sweepsLeftOut: number;
}

interface Range extends Bins {
  sweeps: number;
}

const lastHz = ({ startHz, stepHz, points }: Bins): number => startHz + stepHz * (points - 1);

/**
 * Reads an analyzer's own bytes. Sweeps carry no frequencies, so these come from the configuration
 * line before them, or else from `assumed`. The sub-bands of a wide scan are stitched.
 */
export function readCapture(bytes: Uint8Array, assumed?: Bins): Capture {
  const facts: Facts = {};
  const lines: Capture['lines'] = {};
  const ranges = new Map<string, Range>();
  const sweeps: { range: Range; levelsDbm: Float32Array }[] = [];

  const take = (line: Uint8Array): void => {
    const message = parseMessage(line);
    lines[message.kind] = (lines[message.kind] ?? 0) + 1;
    if ('facts' in message) Object.assign(facts, message.facts);
    const bins = facts.configuration ?? assumed;
    if (message.kind !== 'sweep' || message.samples.length !== bins?.points) return;
    const { startHz, stepHz, points } = bins;
    const key = [startHz, stepHz, points].join();
    const range = ranges.get(key) ?? { startHz, stepHz, points, sweeps: 0 };
    ranges.set(key, range);
    range.sweeps++;
    sweeps.push({ range, levelsDbm: toLevels(message.samples, facts) });
  };
  const framer = new Framer(take);
  framer.push(bytes);
  if (framer.unfinishedLine.length > 0) lines.unfinished = 1;

  const layout = adjoining([...ranges.values()].filter(({ stepHz }) => stepHz > 0));
  if (layout.length === 0) return { lines, sweepsLeftOut: lines.sweep ?? 0 };
  const span = { startHz: layout[0].startHz, stopHz: lastHz(layout[layout.length - 1]) };
  const stitcher = new Stitcher(layout, span);
  const sweepsDbm: number[][] = [];
  let frame: Float32Array[] = [];
  for (const { range, levelsDbm } of sweeps) {
    if (range !== layout[frame.length] || frame.push(levelsDbm) < layout.length) continue;
    sweepsDbm.push(Array.from(stitcher.stitch(frame).rawDbm));
    frame = [];
  }
  const points = stitcher.freqsHz.length;
  const stepHz = (span.stopHz - span.startHz) / (points - 1);
  const recording =
    sweepsDbm.length > 0 ? { startHz: span.startHz, stepHz, points, sweepsDbm } : undefined;
  return { recording, lines, sweepsLeftOut: lines.sweep - sweepsDbm.length * layout.length };
}

/** The range that was swept most, with those of its kind that carry it on at either end. */
function adjoining(ranges: Range[]): Range[] {
  const byUse = ranges.sort((a, b) => b.sweeps - a.sweeps);
  const follows = (below: Range, above: Range): boolean =>
    above.points === below.points &&
    Math.abs(above.stepHz - below.stepHz) < below.stepHz / 50 &&
    above.startHz - below.startHz > below.stepHz / 2 &&
    above.startHz - lastHz(below) < 1.5 * below.stepHz;
  const chain = byUse.slice(0, 1);
  for (let next; (next = byUse.find((it) => follows(chain[chain.length - 1], it)));)
    chain.push(next);
  for (let next; (next = byUse.find((it) => follows(it, chain[0])));) chain.unshift(next);
  return chain;
}
