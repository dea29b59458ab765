import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Layout } from '../../constants/Layout';
import { placeMarker } from '../../store/scan/markerActions';
import { aimAt, type FrequencyAxis } from './frequencyAxis';

interface Props {
  label: string;
  axis: FrequencyAxis;
  height: number;
  children: ReactNode;
}

const TAP_REACH_DP = 12;

/** A view exactly as wide as the frequency axis, on which a tap places a marker. */
export function TapArea({ label, axis, height, children }: Props): ReactElement {
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .withTestId(`${label} tap`)
        .onStart(({ x }) => placeMarker(aimAt(axis, x, TAP_REACH_DP))),
    [axis, label],
  );
  return (
    <GestureDetector gesture={tap}>
      <View
        role="img"
        accessible
        accessibilityLabel={label}
        collapsable={false}
        style={[styles.area, { width: axis.width, height }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: Layout.chartGutter,
    overflow: 'hidden',
    // Or a touch is tested against every cell of the waterfall.
    pointerEvents: 'box-only',
  },
});
