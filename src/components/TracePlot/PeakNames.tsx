import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, OWN_LAYER } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import { useShownMarkers } from '../../hooks/useShownMarkers';
import { nearestBin } from '../../services/spectrum/maths/bins';
import { highestOver } from '../../services/spectrum/maths/statistics';
import { formatDigits } from '../../services/units';
import { useSavedStore } from '../../store/saved/savedStore';
import { useScanStore } from '../../store/scan/scanStore';
import { frequencyAt } from '../Drawing/frequencyAxis';
import { labelWidth } from '../Drawing/Label';
import type { PlotAxes } from '../Drawing/levelAxis';
import { placeFlags, placeName, plotOf, type Box } from './annotations';

const HEIGHT = 13;
const MARKER_LINE_WIDTH = 4;

/** The frequencies of as many peaks as have room. Plain text, which is laid out far faster than SVG text. */
export const PeakNames = memo(function PeakNames({ axis, levels }: PlotAxes): ReactElement | null {
  const frame = useCalmScan((state) => state.frame);
  const markers = useShownMarkers();
  const showsPeaks = useSavedStore((state) => state.toggles.peaks);
  const showsMaxHold = useSavedStore((state) => state.toggles.maxHold);
  if (!frame || !showsPeaks) return null;

  const plot = plotOf(frame, axis, levels);
  const highestDbm = (showsMaxHold && useScanStore.getState().maxHoldDbm) || frame.smoothDbm;
  const isOverTraces = ({ left, top, width, height }: Box): boolean => {
    const [first, last] = [left, left + width].map((x) =>
      nearestBin(frame.freqsHz, frequencyAt(axis, x)),
    );
    return plot.yOf(highestOver(highestDbm, first, last)) >= top + height;
  };
  const flags = placeFlags(frame.peaks, plot);
  const obstacles: Box[] = [
    ...flags,
    ...markers.map(({ freqHz }) => ({
      left: plot.xOf(freqHz) - MARKER_LINE_WIDTH / 2,
      top: 0,
      width: MARKER_LINE_WIDTH,
      height: Infinity,
    })),
  ];
  const names = flags
    .filter(({ peak, count }) => count === 1 && peak.confidence !== 'low')
    .flatMap((flag) => {
      const { id, freqHz, accuracyHz } = flag.peak;
      const text = formatDigits(freqHz, accuracyHz);
      const box = placeName(
        flag,
        { width: Math.ceil(labelWidth(text)), height: HEIGHT },
        plot,
        obstacles,
        isOverTraces,
      );
      if (box) obstacles.push(box);
      return box ? { id, text, ...box } : [];
    })
    .sort((a, b) => a.left - b.left);
  return (
    <View style={styles.layer}>
      {names.map(({ id, text, left, top, width }) => (
        <Text
          key={id}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.name, { left, top, width }]}
          testID="peak-name"
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...OWN_LAYER },
  name: {
    position: 'absolute',
    textAlign: 'center',
    fontSize: FontSizes.axis,
    lineHeight: HEIGHT,
    color: Colors.secondaryText,
    backgroundColor: Colors.card,
    userSelect: 'none',
  },
});
