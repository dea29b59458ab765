import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout, OWN_LAYER } from '../../constants/Layout';
import { useShownMarkers } from '../../hooks/useShownMarkers';
import { clamp } from '../../services/units';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { spreadLabels } from './labelLayout';
import { MarkerLabel } from './MarkerLabel';

interface Props {
  axis: FrequencyAxis;
  top: number;
}

const LABEL_WIDTH = 112;
/** A leader meets its label at least this far from a corner, and rises this much on the way. */
const CORNER = 12;
const RISE = 8;

/** From the foot of a marker's line to its label, where the label has had to move aside. */
function Leader({ from, to }: Record<'from' | 'to', number>): ReactElement | null {
  if (from === to) return null;
  const length = Math.hypot(to - from, RISE);
  const transform = [{ rotate: `${Math.atan2(RISE, to - from)}rad` }];
  return (
    <View style={[styles.leader, { left: (from + to - length) / 2, width: length, transform }]} />
  );
}

/** The labels sit on the waterfall's oldest rows, where they hide no carrier. */
export const MarkerLabels = memo(function MarkerLabels({ axis, top }: Props): ReactElement | null {
  const markers = useShownMarkers();
  if (markers.length === 0) return null;
  const width = Math.min(LABEL_WIDTH, axis.width / markers.length);
  const xs = markers.map(({ freqHz }) => xOf(axis, freqHz));
  const lefts = spreadLabels(xs, width, axis.width);
  return (
    <View style={[styles.row, { top, width: axis.width }]}>
      {markers.map((marker, index) => (
        <Fragment key={marker.id}>
          <Leader
            from={xs[index]}
            to={clamp(xs[index], lefts[index] + CORNER, lefts[index] + width - CORNER)}
          />
          <MarkerLabel marker={marker} axis={axis} left={lefts[index]} width={width} />
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: Layout.chartGutter,
    height: Layout.markerLabelHeight,
    pointerEvents: 'box-none',
    ...OWN_LAYER,
  },
  leader: {
    position: 'absolute',
    top: 1 - RISE / 2,
    height: 1.5,
    backgroundColor: Colors.marker,
    pointerEvents: 'none',
  },
});
