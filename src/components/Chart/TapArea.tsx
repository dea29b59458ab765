import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Layout } from '../../constants/Layout';
import { placeMarker } from '../../store/markerActions';
import { frequencyAt, type FrequencyAxis } from './frequencyAxis';

interface Props {
  label: string;
  axis: FrequencyAxis;
  height: number;
  children: ReactNode;
}

/** A view exactly as wide as the frequency axis, on which a tap places a marker. */
export function TapArea({ label, axis, height, children }: Props): ReactElement {
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .withTestId(`${label} tap`)
        .onStart(({ x }) => placeMarker(frequencyAt(axis, x))),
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
  area: { position: 'absolute', left: Layout.chartGutter, overflow: 'hidden' },
});
