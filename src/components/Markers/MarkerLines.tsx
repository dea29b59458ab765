import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Layout, OWN_LAYER } from '../../constants/Layout';
import { useShownMarkers } from '../../hooks/useShownMarkers';
import { xOf } from '../Drawing/frequencyAxis';
import type { PlotAxes } from '../Drawing/levelAxis';

interface Props extends PlotAxes {
  waterfallTop: number;
  bottom: number;
}

const WIDTH = 4;

/** Dashed over white, to show on any palette and to let the carrier under it show too. */
const Line = memo(function Line(props: {
  d: string;
  colour: string;
  height: number;
}): ReactElement {
  return (
    <Svg width={WIDTH} height={props.height} fill="none" strokeDasharray="3 5">
      <Path d={props.d} stroke={Colors.card} strokeWidth={3} />
      <Path d={props.d} stroke={props.colour} strokeWidth={1.5} testID="marker-lines" />
    </Svg>
  );
});

/** Across both views, but not through the frequencies between them. A drag only moves its Svg. */
export function MarkerLines({ axis, levels, waterfallTop, bottom }: Props): ReactElement[] {
  const top = levels.topY;
  const d = `M${WIDTH / 2} 0V${levels.bottomY - top}M${WIDTH / 2} ${waterfallTop - top}V${bottom - top}`;
  return useShownMarkers().map(({ id, freqHz }) => (
    <View key={id} style={[styles.line, { top, transform: [{ translateX: xOf(axis, freqHz) }] }]}>
      <Line d={d} colour={Colors.markers[id]} height={bottom - top} />
    </View>
  ));
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: Layout.chartGutter - WIDTH / 2,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
});
