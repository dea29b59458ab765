import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, FontSizes, Layout, Shadows } from '../../constants/Layout';
import { retryConnection } from '../../store/scanOwner';
import { useScanStore } from '../../store/scanStore';
import { Action } from '../Sheet/Action';
import { Note } from '../Sheet/Note';

const NO_DEVICE = 'Connect the analyzer with a data-capable OTG cable';

/** Why there is no live trace, and what to do about it. */
export function Hint(): ReactElement | null {
  const isAbsent = useScanStore((state) => state.connection === 'disconnected');
  const error = useScanStore((state) => state.error);
  if (!isAbsent && !error) return null;
  const advice =
    error?.advice ?? (Platform.OS === 'web' && 'Then tap the chip to choose its port.');
  return (
    <View style={styles.centre}>
      <View role="alert" style={[styles.hint, !error && styles.untouchable]}>
        <View style={styles.words}>
          <Text style={styles.hintText}>{error?.text ?? NO_DEVICE}</Text>
          {advice && <Note>{advice}</Note>}
        </View>
        {error && <Action label="Retry" mode="contained" onPress={retryConnection} />}
      </View>
    </View>
  );
}

/** Says when the picture is not live measurement. */
export function Badge(): ReactElement | null {
  const isSimulated = useScanStore((state) => state.isSimulated);
  const isPaused = useScanStore((state) => state.connection === 'paused');
  const text = [isPaused && 'Paused', isSimulated && 'Simulated data'].filter(Boolean).join(' · ');
  if (!text) return null;
  return (
    <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.badge}>
      {text}
    </Text>
  );
}

export function Progress(): ReactElement | null {
  const progress = useScanStore(({ connection, sweptBins, freqsHz }) =>
    connection === 'scanning' && sweptBins && freqsHz ? sweptBins / freqsHz.length : 1,
  );
  if (progress === 1) return null;
  const percent = Math.round(100 * progress);
  return (
    <View
      role="progressbar"
      accessible
      accessibilityLabel="Frame progress"
      aria-valuenow={percent}
      style={[styles.progress, { width: `${percent}%` }]}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    ...StyleSheet.absoluteFill,
    // Over the waterfall, so that the axes and a frozen trace stay readable.
    top: `${100 * Layout.plotShare}%`,
    alignItems: 'center',
    paddingHorizontal: Layout.padding,
    paddingTop: 4,
    pointerEvents: 'box-none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.padding,
    maxWidth: '100%',
    paddingHorizontal: Layout.padding,
    paddingVertical: Layout.gap,
    borderRadius: Layout.radius,
    backgroundColor: Colors.card,
    ...Shadows.card,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flexShrink: 1, gap: 2 },
  hintText: { fontSize: FontSizes.body, fontWeight: '500', color: Colors.text },
  badge: {
    position: 'absolute',
    top: 1,
    right: Layout.chartRightMargin,
    fontSize: FontSizes.axis,
    fontWeight: 'bold',
    color: Colors.warning,
    pointerEvents: 'none',
  },
  progress: { position: 'absolute', top: 0, height: 3, backgroundColor: Colors.trace },
});
