import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { OWN_LAYER } from '../../constants/Layout';
import type { Confidence } from '../../services/spectrum/peaks/peakTracker';
import { useSavedStore } from '../../store/saved/savedStore';
import { selectLiveBins, useScanStore } from '../../store/scan/scanStore';
import { MemoPath } from '../Drawing/Cells';
import { columnsOf } from '../Drawing/columns';
import { Label } from '../Drawing/Label';
import type { PlotAxes } from '../Drawing/levelAxis';
import { tracePath } from '../Drawing/tracePath';
import { FLAG, placeFlags, plotOf, type Flag } from './annotations';

const CONFIDENCES: Confidence[] = ['low', 'medium', 'high'];

const line = (d: string, colour: string, testID: string): ReactElement => (
  <MemoPath
    d={d}
    stroke={colour}
    strokeWidth={1.25}
    strokeLinejoin="bevel"
    fill="none"
    testID={testID}
  />
);

const flagPath = ({ left, top, width, height }: Flag): string =>
  `M${(left + width / 2).toFixed(1)} ${top + height}l${-FLAG.width / 2} ${-FLAG.height}h${FLAG.width}z`;

/** All that each sweep changes, in one Svg. What has not been measured since a break is grey. */
export const Traces = memo(function Traces({ axis, levels }: PlotAxes): ReactElement | null {
  const frame = useScanStore((state) => state.frame);
  const showsMaxHold = useSavedStore((state) => state.toggles.maxHold);
  const maxHoldDbm = useScanStore((state) => (showsMaxHold ? state.maxHoldDbm : undefined));
  const liveBins = useScanStore(selectLiveBins);
  const showsPeaks = useSavedStore((state) => state.toggles.peaks);
  const showsFloor = useSavedStore((state) => state.toggles.noiseLine);
  const freqsHz = frame?.freqsHz;
  const columns = useMemo(() => freqsHz && columnsOf(freqsHz, axis), [freqsHz, axis]);
  if (!frame || !columns) return null;

  const { smoothDbm } = frame;
  const plot = plotOf(frame, axis, levels);
  const isStale = liveBins === 0;
  const path = (levelsDbm: Float32Array): string => tracePath(levelsDbm, columns, plot.yOf);
  const flags = showsPeaks ? placeFlags(frame.peaks, plot) : [];
  const isOld = ({ peak }: Flag): boolean => !isStale && peak.signal.first >= liveBins;
  const flagLayer = (name: string, colour: string, shown: Flag[]): ReactElement => (
    <MemoPath
      key={name}
      d={shown.map(flagPath).join('')}
      fill={isStale ? Colors.stale : colour}
      testID={`flags-${name}`}
    />
  );
  return (
    <View style={styles.layer}>
      <Svg width={axis.width} height={levels.bottomY + 1} testID="traces">
        {maxHoldDbm &&
          line(path(maxHoldDbm), isStale ? Colors.staleMaxHold : Colors.maxHold, 'max-hold')}
        {liveBins < smoothDbm.length &&
          line(path(smoothDbm), Colors.stale, isStale ? 'trace' : 'old-trace')}
        {!isStale && line(path(smoothDbm.subarray(0, liveBins)), Colors.trace, 'trace')}
        {showsFloor && (
          <MemoPath
            d={`M0 ${plot.yOf(frame.noiseFloorDbm).toFixed(1)}H${axis.width}`}
            stroke={isStale ? Colors.stale : Colors.floor}
            strokeDasharray="5 4"
            testID="floor-line"
          />
        )}
        {showsPeaks &&
          CONFIDENCES.map((it) =>
            flagLayer(
              it,
              Colors.confidence[it],
              flags.filter((flag) => flag.peak.confidence === it && !isOld(flag)),
            ),
          )}
        {flags.some(isOld) && flagLayer('old', Colors.stale, flags.filter(isOld))}
        {flags
          .filter(({ count }) => count > 1)
          .map(({ peak, count, left, top, width }) => (
            <Label
              key={peak.id}
              x={left + width / 2}
              y={top + 9}
              textAnchor="middle"
              fill={Colors.text}
            >
              {String(count)}
            </Label>
          ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', ...OWN_LAYER },
});
