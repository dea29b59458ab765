import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { useScanStore } from '../../store/scanStore';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { spreadLabels } from './labelLayout';
import { MarkerLabel } from './MarkerLabel';

interface Props {
  axis: FrequencyAxis;
  height: number;
}

const LABEL_WIDTH = 112;
const LINE_TOP = 16;
const LEADER_HEIGHT = 10;

/** Lines across both views. The labels sit on the oldest rows, where they hide no carrier. */
export function Markers({ axis, height }: Props): ReactElement | null {
  const markers = useScanStore((state) => state.markers);
  if (markers.length === 0) return null;
  const width = Math.min(LABEL_WIDTH, axis.width / markers.length);
  const xs = markers.map(({ freqHz }) => xOf(axis, freqHz));
  const lefts = spreadLabels(xs, width, axis.width);
  const labelTop = height - Layout.touchTarget + 2;
  const lines = xs
    .map(
      (x, i) => `M${x} ${LINE_TOP}V${labelTop - LEADER_HEIGHT}L${lefts[i] + width / 2} ${labelTop}`,
    )
    .join('');
  return (
    <View style={[styles.layer, { width: axis.width, height }]}>
      <View style={styles.lines}>
        <Svg width={axis.width} height={height} fill="none">
          {/* Dashed over white, to show on any palette and to let the carrier under it show too. */}
          <Path d={lines} stroke={Colors.card} strokeDasharray="3 5" strokeWidth={3} />
          <Path
            d={lines}
            stroke={Colors.marker}
            strokeDasharray="3 5"
            strokeWidth={1.5}
            testID="marker-lines"
          />
        </Svg>
      </View>
      {markers.map((marker, index) => (
        <MarkerLabel
          key={marker.id}
          marker={marker}
          axis={axis}
          left={lefts[index]}
          width={width}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: Layout.chartGutter, pointerEvents: 'box-none' },
  lines: { pointerEvents: 'none' },
});
