import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { WaterfallHistory } from '../../services/spectrum/waterfallHistory';
import { LINES_PER_STRIP, pixelsOf, stripPaths, type Geometry } from './geometry';

interface Props {
  history: WaterfallHistory;
  geometry: Geometry;
  palette: string[];
  strip: number;
  /** The pixel of the scan that lies at the top of the scrolling view. */
  origin: number;
  /** The history grows in place. This changes while the strip fills, and never after. */
  rows: number;
}

/** A layer of its own lets a browser scroll a view without painting it again. */
export const OWN_LAYER = (Platform.OS === 'web' ? { willChange: 'transform' } : {}) as ViewStyle;

export const Strip = memo(function Strip(props: Props): ReactElement {
  const { history, geometry, palette, strip, origin } = props;
  const { widthPixels, pixelsPerDp } = geometry;
  const top = pixelsOf(geometry, (strip + 1) * LINES_PER_STRIP);
  const heightPixels = top - pixelsOf(geometry, strip * LINES_PER_STRIP);
  // Layout rounds to its own grid, so the exact pixels come from transforms alone.
  const transform = [{ translateY: (origin - top) / pixelsPerDp }];
  return (
    <View style={[styles.strip, { transform }]} testID="strip">
      <Svg
        width={Math.ceil(widthPixels / pixelsPerDp)}
        height={Math.ceil(heightPixels / pixelsPerDp)}
      >
        <G transform={`scale(${1 / pixelsPerDp})`}>
          {stripPaths(history, geometry, strip).map(({ colour, d }) => (
            <Path key={colour} d={d} fill={palette[colour]} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', ...OWN_LAYER },
});
