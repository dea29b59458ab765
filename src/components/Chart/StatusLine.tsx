import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, FontSizes, Layout, OWN_LAYER } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import { INPUT_STAGES } from '../../services/analyzer/wire/levels';
import { binWidthOf } from '../../services/spectrum/maths/bins';
import { formatLevel, formatWidth } from '../../services/units';
import { useSavedStore } from '../../store/saved/savedStore';
import { useScanStore, type ScanState } from '../../store/scan/scanStore';

/** By the calculator field of the configuration line. */
const CALCULATORS = [undefined, 'max hold', 'average', undefined, 'max hold', 'max hold'];

/** What changes the levels comes first, since a narrow screen cuts the line's end off. */
function selectConditions({ conditions, freqsHz, frameMs }: ScanState): string {
  if (!conditions || !freqsHz) return '';
  const { rbwHz, inputStage = 0, calculator = 0 } = conditions;
  return [
    CALCULATORS[calculator] && `Analyzer's ${CALCULATORS[calculator]} on`,
    INPUT_STAGES[inputStage].name,
    rbwHz && `RBW ${formatWidth(rbwHz)}`,
    `${formatWidth(binWidthOf(freqsHz))} bins`,
    frameMs && `${Number((frameMs / 1000).toPrecision(2))} s a frame`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function Item({ text, style }: { text: string; style: TextStyle }): ReactElement | null {
  if (!text) return null;
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={[styles.text, style]}>
      {text}
    </Text>
  );
}

/** The strip over the plot. Nothing else is drawn there, and its parts share it in a row. */
export function StatusLine(): ReactElement {
  const conditions = useCalmScan(selectConditions);
  const showsLine = useSavedStore((state) => state.toggles.noiseLine);
  const isOnSignals = useCalmScan(({ frame }) => frame?.floorOnSignals);
  const floor = useCalmScan(({ frame }) => {
    if (!frame || !(showsLine || frame.floorOnSignals)) return '';
    const text = `Floor ${formatLevel(frame.noiseFloorDbm)} dBm`;
    return frame.floorOnSignals ? `${text}: signals fill the span, and it lies on them` : text;
  });
  const isSimulated = useScanStore((state) => state.isSimulated);
  const isPaused = useScanStore((state) => state.connection === 'paused');
  const notLive = [isPaused && 'Paused', isSimulated && 'Simulated data'].filter(Boolean);
  return (
    <View style={styles.line} testID="status-line">
      <Item text={conditions} style={styles.conditions} />
      <Item text={floor} style={isOnSignals ? styles.warning : styles.floor} />
      <Item text={notLive.join(' · ')} style={styles.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 1,
    left: Layout.chartGutter + 4,
    right: Layout.chartRightMargin,
    height: 15,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
  text: { fontSize: FontSizes.axis, fontVariant: ['tabular-nums'], userSelect: 'none' },
  conditions: { flex: 1, color: Colors.secondaryText },
  floor: { flexShrink: 0, color: Colors.floor },
  warning: { flexShrink: 0, fontWeight: 'bold', color: Colors.warning },
});
