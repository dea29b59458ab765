import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Layout, OWN_LAYER, STALE_OPACITY } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import type { AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import { useSavedStore } from '../../store/saved/savedStore';
import { selectIsGreyed, useScanStore } from '../../store/scan/scanStore';
import { Cells } from '../Drawing/Cells';
import { columnsOf } from '../Drawing/columns';
import { yOf, type PlotAxes } from '../Drawing/levelAxis';
import { densityPaths } from './densityPaths';

interface Props extends PlotAxes {
  window: AmplitudeWindow;
}

const CELL_WIDTH = 4;
/** Density counts every frame, but is costly to draw and changes slowly. */
const REDRAW_MS = 1500;

const Picture = memo(function Picture({
  axis,
  window,
  height,
}: Omit<Props, 'levels'> & { height: number }): ReactElement | null {
  const density = useScanStore((state) => state.density);
  const frames = useCalmScan((state) => state.density?.frames, REDRAW_MS);
  const freqsHz = useScanStore((state) => state.freqsHz);
  const columns = useMemo(() => freqsHz && columnsOf(freqsHz, axis, CELL_WIDTH), [freqsHz, axis]);
  if (!density || !frames || !columns) return null;
  return (
    <Svg width={axis.width} height={height} testID="density">
      <Cells paths={densityPaths(density, columns, window, height)} palette={Colors.density} />
    </Svg>
  );
});

export const DensityLayer = memo(function DensityLayer({
  axis,
  levels,
  window,
}: Props): ReactElement | null {
  const { mode, top, bottom, topY, bottomY } = levels;
  const isShown = useSavedStore((state) => state.toggles.density);
  const isGreyed = useScanStore(selectIsGreyed);
  const floorDbm = useScanStore(
    ({ frame }) => (isShown && mode === 'SNR' && frame?.noiseFloorDbm) || 0,
  );
  if (!isShown) return null;

  // The counts are in dBm. In SNR mode the picture slides with the floor and is cut off at 0 dB.
  const height = bottomY - topY;
  const translateY = (height * (top - (window.ampTopDbm - floorDbm))) / (top - bottom);
  const opening = { top: topY, height: yOf(levels, mode === 'SNR' ? 0 : bottom) - topY };
  return (
    <View style={[styles.opening, opening, isGreyed && styles.greyed]}>
      <View style={[OWN_LAYER, { transform: [{ translateY }] }]}>
        <Picture axis={axis} window={window} height={height} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  opening: { position: 'absolute', left: Layout.chartGutter, overflow: 'hidden' },
  greyed: { opacity: STALE_OPACITY },
});
