import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { formatLevel, shownLevel } from '../../store/readouts';
import { useSavedStore } from '../../store/savedStore';
import { selectIsGreyed, useScanStore } from '../../store/scanStore';
import { columnsOf } from '../Chart/columns';
import type { FrequencyAxis } from '../Chart/frequencyAxis';
import { Label } from '../Chart/Label';
import { yOf, type LevelAxis } from './levelAxis';
import { PeakFlags } from './PeakFlags';
import { tracePath } from './tracePath';

interface Props {
  axis: FrequencyAxis;
  levels: LevelAxis;
}

const LABEL_ROOM = 14;

export function Traces({ axis, levels }: Props): ReactElement | null {
  const frame = useScanStore((state) => state.frame);
  const maxHold = useScanStore((state) => state.maxHold);
  const isGreyed = useScanStore(selectIsGreyed);
  const toggles = useSavedStore((state) => state.toggles);
  const freqsHz = frame?.freqsHz;
  const columns = useMemo(() => freqsHz && columnsOf(freqsHz, axis), [freqsHz, axis]);
  if (!frame || !columns) return null;

  const { smoothDbm, noiseFloorDbm, floorOnSignals, peaks } = frame;
  const toY = (levelDbm: number): number =>
    yOf(levels, shownLevel(levelDbm, noiseFloorDbm, levels.mode));
  const line = (levelsDbm: Float32Array, colour: string, testID: string): ReactElement => (
    <Path
      d={tracePath(levelsDbm, columns, toY)}
      stroke={isGreyed ? Colors.stale : colour}
      strokeWidth={1.25}
      strokeLinejoin="bevel"
      fill="none"
      testID={testID}
    />
  );
  const floorY = toY(noiseFloorDbm);
  const floorText = `Floor ${formatLevel(noiseFloorDbm)} dBm`;
  return (
    <Svg width={axis.width} height={levels.bottomY + 1} style={StyleSheet.absoluteFill}>
      {toggles.maxHold && maxHold && line(maxHold.levelsDbm, Colors.maxHold, 'max-hold')}
      {line(smoothDbm, Colors.trace, 'trace')}
      {toggles.noiseLine && (
        <>
          <Path
            d={`M0 ${floorY}H${axis.width}`}
            stroke={isGreyed ? Colors.stale : Colors.floor}
            strokeDasharray="5 4"
            testID="floor-line"
          />
          <Label
            x={4}
            // Under its line, or above the plot where there is no room: never on a carrier.
            y={levels.bottomY - floorY >= LABEL_ROOM ? levels.bottomY - 2 : levels.topY - 5}
            anchor="start"
            color={floorOnSignals ? Colors.warning : Colors.floor}
          >
            {floorOnSignals
              ? `${floorText}: signals fill the span, and it lies on them`
              : floorText}
          </Label>
        </>
      )}
      {toggles.peaks && <PeakFlags peaks={peaks} axis={axis} toY={toY} isGreyed={isGreyed} />}
    </Svg>
  );
}
