import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import { formatFrequency, formatLevel } from '../../services/units';

interface Props {
  peak: Peak;
  onPress: (freqHz: number) => void;
}

export function PeakRow({ peak, onPress }: Props): ReactElement {
  const { freqHz, levelDbm, snrDb, confidence } = peak;
  // Rows can shift between the touch and the release, and the touch is what was meant.
  const touchedHz = useRef<number>(undefined);
  const release = (): void => {
    onPress(touchedHz.current ?? freqHz);
    touchedHz.current = undefined;
  };
  return (
    <Pressable
      role="button"
      onPressIn={() => (touchedHz.current = freqHz)}
      onPress={release}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="peak-row"
    >
      <View style={styles.words}>
        <Text style={styles.frequency}>{formatFrequency(freqHz, peak.accuracyHz)}</Text>
        <Text style={styles.levels}>
          {`${formatLevel(levelDbm)} dBm · SNR ${formatLevel(snrDb)} dB`}
        </Text>
      </View>
      <View style={[styles.chip, { backgroundColor: Colors.confidenceTint[confidence] }]}>
        <View style={[styles.dot, { backgroundColor: Colors.confidence[confidence] }]} />
        <Text style={styles.confidence}>{confidence}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Layout.rowHeight,
    paddingHorizontal: Layout.padding,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Colors.rule,
  },
  pressed: { backgroundColor: Colors.page },
  words: { flex: 1 },
  frequency: { fontSize: FontSizes.body, fontWeight: 'bold', color: Colors.text },
  levels: { fontSize: FontSizes.small, color: Colors.secondaryText, fontVariant: ['tabular-nums'] },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 88,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  confidence: { fontSize: FontSizes.small, color: Colors.text },
});
