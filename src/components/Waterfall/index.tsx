import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { Palettes } from '../../constants/Palettes';
import { useSavedStore } from '../../store/savedStore';
import type { FrequencyAxis } from '../Chart/frequencyAxis';
import { Label } from '../Chart/Label';
import { TapArea } from '../Chart/TapArea';
import { Strips } from './Strips';

interface Props {
  axis: FrequencyAxis;
  height: number;
}

const KEY_RIGHT = Layout.chartGutter - 5;
const KEY_WIDTH = 8;
const KEY_TEXT_HEIGHT = 14;

export function Waterfall({ axis, height }: Props): ReactElement {
  const palette = Palettes[useSavedStore((state) => state.lastConfig.palette)];
  const topDbm = useSavedStore((state) => state.lastConfig.ampTopDbm);
  const bottomDbm = useSavedStore((state) => state.lastConfig.ampBottomDbm);
  const swatch = Math.max(0, height - 2 * KEY_TEXT_HEIGHT) / palette.length;
  return (
    <View style={{ height }}>
      <Svg width={Layout.chartGutter} height={height}>
        <Label x={KEY_RIGHT} y={10} anchor="end">
          {String(Math.round(topDbm))}
        </Label>
        {palette.map((colour, index) => (
          <Rect
            key={index}
            x={KEY_RIGHT - KEY_WIDTH}
            y={KEY_TEXT_HEIGHT}
            width={KEY_WIDTH}
            height={swatch * (palette.length - index)}
            fill={colour}
          />
        ))}
        <Label x={KEY_RIGHT} y={height - 2} anchor="end">
          {String(Math.round(bottomDbm))}
        </Label>
      </Svg>
      <TapArea label="Waterfall" axis={axis} height={height}>
        <View style={styles.ground}>
          <Strips axis={axis} height={height} palette={palette} />
        </View>
      </TapArea>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: Colors.page },
});
