import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import type { AmplitudeWindow } from '../../services/spectrum/history/levelRange';
import { Label } from '../Drawing/Label';

interface Props {
  palette: string[];
  window: AmplitudeWindow;
  depth: number;
  height: number;
}

const RIGHT = Layout.chartGutter - 4;
const BAR_WIDTH = 8;
const LINE = 13;
const REACH_HEIGHT = 2 * LINE + 4;
const REACH_EVERY_MS = 1000;

function formatDuration(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  if (seconds < 100) return `${seconds} s`;
  return seconds < 5970 ? `${Math.round(seconds / 60)} min` : `${(seconds / 3600).toFixed(1)} h`;
}

/** How far back the rows on screen go. */
function Reach({ depth }: Pick<Props, 'depth'>): ReactElement | null {
  const text = useCalmScan(({ waterfall }) => {
    const ms = waterfall?.reachMs(depth);
    return ms ? `Last\n${formatDuration(ms)}` : '';
  }, REACH_EVERY_MS);
  if (!text) return null;
  return (
    <Text allowFontScaling={false} style={styles.reach} testID="waterfall-reach">
      {text}
    </Text>
  );
}

/** Beside the waterfall: the level of each colour, and the time that it covers. */
export function Key({ palette, window, depth, height }: Props): ReactElement {
  const keyHeight = Math.max(3 * LINE, height - REACH_HEIGHT);
  const swatch = (keyHeight - 3 * LINE - 2) / palette.length;
  return (
    <View style={{ width: Layout.chartGutter, height }}>
      <Svg width={Layout.chartGutter} height={keyHeight} testID="waterfall-key">
        <Label x={RIGHT} y={10} anchor="end" color={Colors.text}>
          dBm
        </Label>
        <Label x={RIGHT} y={10 + LINE} anchor="end">
          {String(Math.round(window.ampTopDbm))}
        </Label>
        {palette.map((colour, index) => (
          <Rect
            key={index}
            x={RIGHT - BAR_WIDTH}
            y={2 * LINE + 1}
            width={BAR_WIDTH}
            height={Math.max(0, swatch * (palette.length - index))}
            fill={colour}
          />
        ))}
        <Label x={RIGHT} y={keyHeight - 2} anchor="end">
          {String(Math.round(window.ampBottomDbm))}
        </Label>
      </Svg>
      <Reach depth={depth} />
    </View>
  );
}

const styles = StyleSheet.create({
  reach: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: RIGHT + 1,
    textAlign: 'right',
    fontSize: FontSizes.axis,
    lineHeight: LINE,
    color: Colors.text,
    userSelect: 'none',
  },
});
