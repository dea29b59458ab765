import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import type { Marker } from '../../services/scan/markers';
import { peakUnder } from '../../services/scan/snapping';
import { nearestBin } from '../../services/spectrum/maths/bins';
import { highestOver } from '../../services/spectrum/maths/statistics';
import { formatFrequency } from '../../services/units';
import { useSavedStore } from '../../store/saved/savedStore';
import { moveMarker, removeMarker } from '../../store/scan/markerActions';
import { selectLiveBins, useScanStore } from '../../store/scan/scanStore';
import { aimAt, xOf, type FrequencyAxis } from '../Drawing/frequencyAxis';
import { levelText } from '../Drawing/shownLevel';

interface Props {
  marker: Marker;
  axis: FrequencyAxis;
  left: number;
  width: number;
}

const LONG_PRESS_MS = 350;
/** Enough that no step of a finger passes over a carrier, and little enough to get off one again. */
const DRAG_REACH_DP = 3;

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
    .onUpdate(({ translationX }) =>
      moveMarker(id, aimAt(axis, start.x + translationX, DRAG_REACH_DP)),
    )
    .onFinalize(() => onHold(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`${id} tap`)
    .maxDistance(10)
    .onStart(() => removeMarker(id));
  return Gesture.Exclusive(drag, tap);
}

/** On its own, so that a frame does not render the gesture around it. */
function ReadOut({ marker, layer }: { marker: Marker; layer: 'trace' | 'held' }): ReactElement {
  const { id, freqHz } = marker;
  const mode = useSavedStore((state) => state.lastConfig.mode);
  const bin = useScanStore(({ freqsHz }) => (freqsHz ? nearestBin(freqsHz, freqHz) : 0));
  const isLive = useScanStore((state) => bin < selectLiveBins(state));
  const level = useCalmScan(({ frame, maxHoldDbm }) => {
    if (!frame) return '…';
    const peak = peakUnder(marker, frame);
    const { first = bin, last = bin } = peak?.signal ?? {};
    const levelDbm =
      layer === 'held'
        ? highestOver(maxHoldDbm ?? [], first, last)
        : (peak?.levelDbm ?? frame.smoothDbm[bin]);
    // The sweep may not have reached the marker yet.
    return Number.isFinite(levelDbm) ? levelText(levelDbm, frame.noiseFloorDbm, mode) : '…';
  });
  const colour = !isLive ? Colors.staleText : layer === 'held' ? Colors.maxHold : Colors.text;
  return (
    <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, { color: colour }]}>
      {`${layer === 'held' ? 'Max' : id}  ${level}`}
    </Text>
  );
}

export const MarkerLabel = memo(function MarkerLabel({
  marker,
  axis,
  left,
  width,
}: Props): ReactElement {
  const { id, freqHz } = marker;
  const [isHeld, setIsHeld] = useState(false);
  const showsMaxHold = useSavedStore((state) => state.toggles.maxHold);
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
        <View style={[styles.label, { borderColor: Colors.markers[id] }, isHeld && styles.held]}>
          <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, styles.frequency]}>
            {formatFrequency(freqHz)}
          </Text>
          <ReadOut marker={marker} layer="trace" />
          {showsMaxHold && <ReadOut marker={marker} layer="held" />}
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute', height: Layout.markerLabelHeight, padding: 1 },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2.5,
    backgroundColor: Colors.card,
  },
  held: { backgroundColor: Colors.actionTint },
  text: { fontSize: 12, lineHeight: 14, color: Colors.text, fontVariant: ['tabular-nums'] },
  frequency: { fontWeight: 'bold' },
});
