import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Palettes } from '../../constants/Palettes';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import type { AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import { useSavedStore } from '../../store/saved/savedStore';
import type { FrequencyAxis } from '../Drawing/frequencyAxis';
import { TapArea } from '../Drawing/TapArea';
import { Key } from './Key';
import { Strips } from './Strips';

interface Props {
  axis: FrequencyAxis;
  window: AmplitudeWindow;
  height: number;
}

export const Waterfall = memo(function Waterfall({ axis, window, height }: Props): ReactElement {
  const palette = Palettes[useSavedStore((state) => state.lastConfig.palette)];
  const depth = useSavedStore((state) => state.lastConfig.waterfallRows);
  // A new look redraws every strip, which Apply does not wait for.
  const look = useAfterPaint(useMemo(() => ({ palette, window, depth }), [palette, window, depth]));
  return (
    <View style={{ height }}>
      <Key {...look} height={height} />
      <TapArea label="Waterfall" axis={axis} height={height}>
        <View style={styles.ground}>
          <Strips axis={axis} height={height} {...look} />
        </View>
      </TapArea>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: Colors.page },
});
