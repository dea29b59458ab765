import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layout } from '../../constants/Layout';
import type { PeakOrder } from '../../store/saved/savedState';
import { useSavedStore } from '../../store/saved/savedStore';
import { placeMarker } from '../../store/scan/markerActions';
import { selectLiveBins, useScanStore } from '../../store/scan/scanStore';
import { Choice } from '../Sheet/Choice';
import { Note } from '../Sheet/Note';
import { PeakRow } from './PeakRow';
import { useHeldRows, type HeldRows } from './useHeldRows';

interface Props {
  onMarked: () => void;
}

const ORDERS: { value: PeakOrder; label: string }[] = [
  { value: 'frequency', label: 'Frequency' },
  { value: 'level', label: 'Level' },
];

function footnote({ frame, rows }: HeldRows): string | undefined {
  const leftOut = (frame?.allPeaks.length ?? 0) - rows.filter((it) => it.state === 'on').length;
  if (leftOut > 0)
    return `${leftOut} more ${leftOut === 1 ? 'is' : 'are'} left out. A narrower span lists them.`;
  if (rows.length > 0) return undefined;
  return frame && frame.smoothDbm.length < frame.freqsHz.length
    ? 'None so far. The first frame is still arriving.'
    : 'No peaks. A signal 6 dB or more above the floor is listed here.';
}

export function Rows({ onMarked }: Props): ReactElement {
  const { right, bottom } = useSafeAreaInsets();
  const order = useSavedStore((state) => state.peakOrder ?? 'frequency');
  const liveBins = useScanStore(selectLiveBins);
  const held = useHeldRows(order);
  const sort = (peakOrder: PeakOrder): void => {
    useSavedStore.setState({ peakOrder });
    held.sort(peakOrder);
  };
  const mark = (index: number): void => {
    placeMarker(held.aimedAt(index).peak);
    onMarked();
  };
  const note = footnote(held);
  return (
    <ScrollView
      onTouchStart={held.hold}
      onTouchEnd={held.release}
      onTouchCancel={held.release}
      onScroll={held.release}
      scrollEventThrottle={100}
      contentContainerStyle={{ paddingRight: right, paddingBottom: bottom }}
      testID="peak-rows"
    >
      <View style={styles.line}>
        <Note>Sort by</Note>
        <Choice label="Sort by" options={ORDERS} value={order} onChange={sort} />
      </View>
      {held.rows.map(({ peak, state }, index) => (
        <PeakRow
          // A row is its place, so that a press on it outlasts a tidy.
          key={index}
          peak={peak}
          isGone={state === 'gone'}
          isLive={peak.signal.first < liveBins}
          onPress={() => mark(index)}
        />
      ))}
      {note && (
        <View style={styles.line}>
          <Note>{note}</Note>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Layout.padding,
    paddingVertical: Layout.gap,
  },
});
