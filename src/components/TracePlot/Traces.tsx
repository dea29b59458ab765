import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import type { Confidence } from '../../services/spectrum/peaks/peakTracker';
import { shownLevel } from '../Chart/shownLevel';
import { useSavedStore } from '../../store/savedStore';
import { selectIsGreyed, useScanStore } from '../../store/scanStore';
import { columnsOf } from '../Chart/columns';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { FloorLabel } from './FloorLabel';
import { yOf, type LevelAxis } from './levelAxis';
import { PeakNames } from './PeakNames';
import { tracePath } from './tracePath';

interface Props {
  axis: FrequencyAxis;
  levels: LevelAxis;
}

const CONFIDENCES: Confidence[] = ['low', 'medium', 'high'];

export function Traces({ axis, levels }: Props): ReactElement | null {
  const frame = useScanStore((state) => state.frame);
  const maxHold = useScanStore((state) => state.maxHoldDbm);
  const isGreyed = useScanStore(selectIsGreyed);
  const toggles = useSavedStore((state) => state.toggles);
  const freqsHz = frame?.freqsHz;
  const columns = useMemo(() => freqsHz && columnsOf(freqsHz, axis), [freqsHz, axis]);
  if (!frame || !columns) return null;

  const { smoothDbm, noiseFloorDbm, peaks } = frame;
  const toY = (levelDbm: number): number =>
    yOf(levels, shownLevel(levelDbm, noiseFloorDbm, levels.mode));
  const ink = (colour: string): string => (isGreyed ? Colors.stale : colour);
  const line = (levelsDbm: Float32Array, colour: string, testID: string): ReactElement => (
    <Path
      d={tracePath(levelsDbm, columns, toY)}
      stroke={ink(colour)}
      strokeWidth={1.25}
      strokeLinejoin="bevel"
      fill="none"
      testID={testID}
    />
  );
  const flags = (confidence: Confidence): ReactElement => (
    <Path
      key={confidence}
      d={peaks
        .filter((peak) => peak.confidence === confidence)
        .map(
          (peak) =>
            `M${xOf(axis, peak.freqHz).toFixed(1)} ${Math.round(toY(peak.levelDbm)) - 3}l-5 -8h10z`,
        )
        .join('')}
      fill={ink(Colors.confidence[confidence])}
      testID={`flags-${confidence}`}
    />
  );
  const floorY = toY(noiseFloorDbm);
  return (
    <>
      <Svg width={axis.width} height={levels.bottomY + 1} style={StyleSheet.absoluteFill}>
        {toggles.maxHold && maxHold && line(maxHold, Colors.maxHold, 'max-hold')}
        {line(smoothDbm, Colors.trace, 'trace')}
        {toggles.noiseLine && (
          <Path
            d={`M0 ${floorY}H${axis.width}`}
            stroke={ink(Colors.floor)}
            strokeDasharray="5 4"
            testID="floor-line"
          />
        )}
        {toggles.peaks && CONFIDENCES.map(flags)}
      </Svg>
      {(toggles.noiseLine || frame.floorOnSignals) && (
        <FloorLabel trace={frame} levels={levels} lineY={floorY} />
      )}
      {toggles.peaks && <PeakNames peaks={peaks} axis={axis} toY={toY} />}
    </>
  );
}
