import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import type { Confidence } from '../../services/spectrum/peaks/peakTracker';

interface Props {
  freqHz: number;
  frequency: string;
  levels: string;
  /** Absent once the signal has gone. */
  confidence?: Confidence;
  isLive: boolean;
  onPress: (freqHz: number) => void;
}

export const PeakRow = memo(function PeakRow({
  freqHz,
  frequency,
  levels,
  confidence,
  isLive,
  onPress,
}: Props): ReactElement {
  const tone = isLive ? confidence : undefined;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(freqHz)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="peak-row"
    >
      <View style={styles.words}>
        <Text style={[styles.frequency, !tone && styles.dimmed]}>{frequency}</Text>
        <Text style={[styles.levels, !tone && styles.dimmed]}>{levels}</Text>
      </View>
      <View style={[styles.chip, tone && { backgroundColor: Colors.confidenceTint[tone] }]}>
        <View
          style={[styles.dot, { backgroundColor: tone ? Colors.confidence[tone] : Colors.rule }]}
        />
        <Text style={[styles.confidence, !tone && styles.dimmed]}>{confidence ?? 'gone'}</Text>
      </View>
    </Pressable>
  );
});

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
  dimmed: { fontWeight: 'normal', color: Colors.staleText },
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
