import { type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import { formatFrequency, formatLevel, formatWidth } from '../../services/units';

interface Props {
  peak: Peak;
  isGone: boolean;
  isLive: boolean;
  onPress: () => void;
}

export function PeakRow({ peak, isGone, isLive, onPress }: Props): ReactElement {
  const { freqHz, accuracyHz, widthHz, levelDbm, snrDb, confidence } = peak;
  const tone = isLive && !isGone ? confidence : undefined;
  const levels = `${formatLevel(levelDbm)} dBm · SNR ${formatLevel(snrDb)} dB`;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="peak-row"
    >
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text style={[styles.frequency, !tone && styles.dimmed]}>
            {formatFrequency(freqHz, accuracyHz)}
          </Text>
          {widthHz !== undefined && (
            <Text style={styles.levels}>{`${formatWidth(widthHz)} wide`}</Text>
          )}
        </View>
        <Text style={[styles.levels, !tone && styles.dimmed]}>{levels}</Text>
      </View>
      <View style={[styles.chip, tone && { backgroundColor: Colors.confidenceTint[tone] }]}>
        <View
          style={[styles.dot, { backgroundColor: tone ? Colors.confidence[tone] : Colors.rule }]}
        />
        <Text style={[styles.confidence, !tone && styles.dimmed]}>
          {isGone ? 'gone' : confidence}
        </Text>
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: Layout.gap,
  },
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
