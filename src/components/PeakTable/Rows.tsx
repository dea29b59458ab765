import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import { usePaints } from '../../hooks/usePaints';
import type { Frame } from '../../services/spectrum/scanProcessor';
import { formatFrequency, formatLevel, roundFrequency } from '../../services/units';
import type { PeakOrder } from '../../store/savedState';
import { selectLiveBins, useScanStore } from '../../store/scanStore';
import { Note } from '../Sheet/Note';
import { PeakRow } from './PeakRow';
import { settledRows, sortedRows, type Row } from './settledRows';

interface Props {
  /** It orders the rows once, as they first appear. */
  order: PeakOrder;
  onMark: (freqHz: number) => void;
}

const FIRST_ROWS = 5;

function footnote(frame: Frame | undefined, rows: Row[]): string | undefined {
  const leftOut = frame
    ? frame.allPeaks.length - rows.filter(({ goneFor }) => goneFor === 0).length
    : 0;
  if (leftOut > 0)
    return `${leftOut} more ${leftOut === 1 ? 'is' : 'are'} left out. A narrower span lists them.`;
  if (rows.length > 0) return undefined;
  return frame && frame.smoothDbm.length < frame.freqsHz.length
    ? 'None so far. The first frame is still arriving.'
    : 'No peaks. A signal 6 dB or more above the floor is listed here.';
}

export function Rows({ order, onMark }: Props): ReactElement {
  const frame = useCalmScan((state) => state.frame);
  const liveBins = useScanStore(selectLiveBins);
  const [shown, setShown] = useState(() => ({ frame, rows: sortedRows(frame, order) }));
  if (shown.frame !== frame) {
    const isSameScan = frame && frame.freqsHz === shown.frame?.freqsHz;
    setShown({
      frame,
      rows: isSameScan ? settledRows(shown.rows, frame) : sortedRows(frame, order),
    });
  }
  // What lies under the fold follows a moment after the drawer opens.
  const rowLimit = usePaints(1) ? Infinity : FIRST_ROWS;
  const note = footnote(shown.frame, shown.rows);
  return (
    <>
      {shown.rows.slice(0, rowLimit).map(({ key, peak, goneFor }) => (
        <PeakRow
          key={key}
          freqHz={roundFrequency(peak.freqHz, peak.accuracyHz)}
          frequency={formatFrequency(peak.freqHz, peak.accuracyHz)}
          levels={`${formatLevel(peak.levelDbm)} dBm · SNR ${formatLevel(peak.snrDb)} dB`}
          confidence={goneFor === 0 ? peak.confidence : undefined}
          isLive={peak.signal.first < liveBins}
          onPress={onMark}
        />
      ))}
      {note && (
        <View style={styles.note}>
          <Note>{note}</Note>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: Layout.padding, paddingVertical: Layout.gap },
});
