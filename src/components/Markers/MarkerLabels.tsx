import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout, OWN_LAYER } from '../../constants/Layout';
import { useShownMarkers } from '../../hooks/useShownMarkers';
import { xOf, type FrequencyAxis } from '../Drawing/frequencyAxis';
import { spreadLabels } from './labelLayout';
import { MarkerLabel } from './MarkerLabel';

interface Props {
  axis: FrequencyAxis;
  top: number;
}

const LABEL_WIDTH = 112;
const RISE = Layout.markerLeaderHeight;

/** From the foot of a marker's line to the middle of its label. */
function Leader({ from, to, colour }: { from: number; to: number; colour: string }): ReactElement {
  const width = Math.hypot(to - from, RISE);
  const transform = [{ rotate: `${Math.atan2(RISE, to - from)}rad` }];
  const place = { left: (from + to - width) / 2, width, transform };
  return (
    <View style={[styles.leader, place, { backgroundColor: colour }]} testID="marker-leader" />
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
            to={lefts[index] + width / 2}
            colour={Colors.markers[marker.id]}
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
    top: -1 - RISE / 2,
    height: 3.5,
    borderWidth: 0.75,
    borderColor: Colors.card,
    pointerEvents: 'none',
  },
});
