import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { OWN_LAYER } from '../../constants/Layout';
import type { WaterfallHistory } from '../../services/spectrum/history/waterfall';
import { Cells } from '../Drawing/Cells';
import {
  breakLines,
  LINES_PER_STRIP,
  lowestLineOf,
  pixelsOf,
  stripPaths,
  type Geometry,
} from './geometry';

interface Props {
  history: WaterfallHistory;
  geometry: Geometry;
  palette: string[];
  colourOfStep: Uint8Array;
  strip: number;
  /** The pixel of the scan that lies at the top of the scrolling view. */
  origin: number;
  /** The history grows in place. This changes while the strip fills, and never after. */
  rows: number;
}

const BREAK_DP = 2;

export const Strip = memo(function Strip(props: Props): ReactElement {
  const { history, geometry, palette, colourOfStep, strip, origin } = props;
  const { widthPixels, pixelsPerDp } = geometry;
  const top = pixelsOf(geometry, (strip + 1) * LINES_PER_STRIP);
  const heightPixels = top - pixelsOf(geometry, lowestLineOf(strip));
  // Layout rounds to its own grid, so the exact pixels come from transforms alone.
  const transform = [{ translateY: (origin - top) / pixelsPerDp }];
  return (
    <View style={[styles.strip, { transform }]} testID="strip">
      <Svg
        width={Math.ceil(widthPixels / pixelsPerDp)}
        height={Math.ceil(heightPixels / pixelsPerDp)}
      >
        <Cells
          paths={stripPaths(history, geometry, colourOfStep, strip)}
          palette={palette}
          scale={1 / pixelsPerDp}
        />
      </Svg>
      {breakLines(history, geometry, strip).map((line) => (
        <View
          key={line}
          style={[
            styles.break,
            { top: (top - pixelsOf(geometry, line)) / pixelsPerDp - BREAK_DP / 2 },
          ]}
          testID="waterfall-break"
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', ...OWN_LAYER },
  break: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BREAK_DP,
    backgroundColor: Colors.waterfallBreak,
  },
});
