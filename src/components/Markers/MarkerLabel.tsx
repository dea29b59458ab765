import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import type { Marker } from '../../services/scan/markers';
import { moveMarker, removeMarker } from '../../store/markerActions';
import { formatFrequency } from '../../services/units';
import { levelText } from '../Chart/shownLevel';
import { nearestBin } from '../../services/spectrum/bins';
import { useSavedStore } from '../../store/savedStore';
import { useScanStore } from '../../store/scanStore';
import { frequencyAt, xOf, type FrequencyAxis } from '../Chart/frequencyAxis';

interface Props {
  marker: Marker;
  axis: FrequencyAxis;
  left: number;
  width: number;
}

const LONG_PRESS_MS = 350;

function labelGesture(
  id: string,
  axis: FrequencyAxis,
  onHold: (isHeld: boolean) => void,
): ReturnType<typeof Gesture.Exclusive> {
  // The worklets compiler gives each callback its own copy of a variable, so they share an object.
  const start = { x: 0 };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${id} drag`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      start.x = xOf(axis, useScanStore.getState().markers.find((it) => it.id === id)?.freqHz ?? 0);
      onHold(true);
    })
    .onUpdate(({ translationX }) => moveMarker(id, frequencyAt(axis, start.x + translationX)))
    .onFinalize(() => onHold(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`${id} tap`)
    .maxDistance(10)
    .onStart(() => removeMarker(id));
  return Gesture.Exclusive(drag, tap);
}

/** On its own, so that a frame does not render the gesture around it. */
function LiveLevel({ id, freqHz }: Pick<Marker, 'id' | 'freqHz'>): ReactElement {
  const mode = useSavedStore((state) => state.lastConfig.mode);
  const level = useScanStore(({ frame }) => {
    if (!frame) return '…';
    const { freqsHz, smoothDbm, noiseFloorDbm } = frame;
    const bin = nearestBin(freqsHz, freqHz);
    // A frame that is still filling in may not have reached the marker.
    const isReached = bin < smoothDbm.length;
    return isReached ? levelText(smoothDbm[bin], noiseFloorDbm, mode) : '…';
  });
  return (
    <Text numberOfLines={1} allowFontScaling={false} style={styles.text}>
      {`${id}  ${level}`}
    </Text>
  );
}

export function MarkerLabel({ marker: { id, freqHz }, axis, left, width }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const gesture = useMemo(() => labelGesture(id, axis, setIsHeld), [id, axis]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="button"
        accessible
        accessibilityLabel={`Marker ${id}, ${formatFrequency(freqHz)}`}
        accessibilityHint="Tap to remove, hold to drag"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => removeMarker(id)}
        collapsable={false}
        style={[styles.target, { left, width }]}
        testID="marker-label"
      >
        <View style={[styles.label, isHeld && styles.held]}>
          <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, styles.frequency]}>
            {formatFrequency(freqHz)}
          </Text>
          <LiveLevel id={id} freqHz={freqHz} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: 0, height: Layout.touchTarget, padding: 2 },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: Colors.marker,
    backgroundColor: Colors.card,
  },
  held: { backgroundColor: Colors.actionTint },
  text: { fontSize: 12, color: Colors.text, fontVariant: ['tabular-nums'] },
  frequency: { fontWeight: 'bold' },
});
