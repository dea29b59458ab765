import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout, OWN_LAYER } from '../../constants/Layout';
import { useScanStore } from '../../store/scan/scanStore';
import { xOf } from '../Drawing/frequencyAxis';
import type { PlotAxes } from '../Drawing/levelAxis';

/** Where the sweep is, on a scan of several sub-bands. */
export function SweepCursor({ axis, levels: { topY, bottomY } }: PlotAxes): ReactElement | null {
  const freqHz = useScanStore(({ connection, freqsHz, sweptBins }) =>
    connection === 'scanning' && sweptBins !== undefined
      ? freqsHz?.[Math.max(0, sweptBins - 1)]
      : undefined,
  );
  if (freqHz === undefined) return null;
  const x = xOf(axis, freqHz);
  return (
    <View
      role="progressbar"
      accessible
      accessibilityLabel="Frame progress"
      aria-valuenow={Math.round((100 * x) / axis.width)}
      style={[styles.cursor, { top: topY, height: bottomY - topY, transform: [{ translateX: x }] }]}
    />
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: Layout.chartGutter,
    width: 1,
    backgroundColor: Colors.cursor,
    ...OWN_LAYER,
  },
});
