import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { OWN_LAYER, STALE_OPACITY } from '../../constants/Layout';
import { useSavedStore } from '../../store/savedStore';
import { selectIsGreyed, useScanStore } from '../../store/scanStore';
import { Cells } from '../Chart/Cells';
import { columnsOf } from '../Chart/columns';
import type { FrequencyAxis } from '../Chart/frequencyAxis';
import { densityPaths } from './densityPaths';
import { yOf, type LevelAxis } from './levelAxis';

interface Props {
  axis: FrequencyAxis;
  levels: LevelAxis;
}

const CELL_WIDTH = 4;

export function DensityLayer({ axis, levels }: Props): ReactElement {
  const { mode, top, bottom, topY, bottomY } = levels;
  const density = useScanStore((state) => state.density);
  const freqsHz = useScanStore((state) => state.freqsHz);
  const isGreyed = useScanStore(selectIsGreyed);
  const frames = useScanStore((state) => state.density?.frames);
  const { ampTopDbm, ampBottomDbm } = useSavedStore((state) => state.lastConfig);
  const floorDbm = useScanStore((state) => (mode === 'SNR' && state.frame?.noiseFloorDbm) || 0);
  const height = bottomY - topY;

  const columns = useMemo(() => freqsHz && columnsOf(freqsHz, axis, CELL_WIDTH), [freqsHz, axis]);
  const picture = useMemo(() => {
    if (!density || !frames || !columns) return null;
    return (
      <Svg width={axis.width} height={height} testID="density">
        <Cells
          paths={densityPaths(density, columns, { ampTopDbm, ampBottomDbm }, height)}
          palette={Colors.density}
        />
      </Svg>
    );
  }, [density, frames, columns, ampTopDbm, ampBottomDbm, axis, height]);

  // The counts are in dBm. In SNR mode the picture slides with the floor and is cut off at 0 dB.
  const translateY = (height * (top - (ampTopDbm - floorDbm))) / (top - bottom);
  const window = { top: topY, height: yOf(levels, mode === 'SNR' ? 0 : bottom) - topY };
  return (
    <View style={[styles.window, window, isGreyed && styles.greyed]}>
      <View style={{ transform: [{ translateY }] }}>{picture}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', ...OWN_LAYER },
  greyed: { opacity: STALE_OPACITY },
});
