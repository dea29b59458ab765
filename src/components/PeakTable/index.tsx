import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { useHasPainted } from '../../hooks/useHasPainted';
import { placeMarker } from '../../store/markerActions';
import { useScanStore } from '../../store/scanStore';
import { IconAction } from '../IconAction';
import { Choice } from '../Sheet/Choice';
import { Note } from '../Sheet/Note';
import { PeakRow } from './PeakRow';

interface Props {
  onClose: () => void;
}

const FIRST_ROWS = 5;
const ORDERS = [
  { value: 'frequency', label: 'Frequency' },
  { value: 'level', label: 'Level' },
];

export function PeakTable({ onClose }: Props): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const [order, setOrder] = useState('frequency');
  const peaks = useScanStore((state) => state.frame?.peaks) ?? [];
  const leftOut = useScanStore(({ frame }) =>
    frame ? frame.allPeaks.length - frame.peaks.length : 0,
  );
  const rows = order === 'level' ? [...peaks].sort((a, b) => b.levelDbm - a.levelDbm) : peaks;
  // What lies under the fold follows a moment after the drawer opens.
  const rowLimit = useHasPainted() ? Infinity : FIRST_ROWS;
  const mark = (freqHz: number): void => {
    placeMarker(freqHz);
    onClose();
  };
  return (
    <View style={styles.panel}>
      <View style={[styles.header, { paddingTop: top, paddingRight: right }]}>
        <Text role="heading" style={styles.title}>
          Peaks
        </Text>
        <IconAction icon="close" label="Close" color={Colors.onHeader} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={{ paddingRight: right, paddingBottom: bottom }}>
        <View style={styles.line}>
          <Note>Sort by</Note>
          <Choice label="Sort by" options={ORDERS} value={order} onChange={setOrder} />
        </View>
        {rows.length === 0 && (
          <View style={styles.line}>
            <Note>No peaks. A signal 6 dB or more above the floor is listed here.</Note>
          </View>
        )}
        {rows.slice(0, rowLimit).map((peak, index) => (
          <PeakRow key={index} peak={peak} onPress={mark} />
        ))}
        {leftOut > 0 && (
          <View style={styles.line}>
            <Note>{`${leftOut} more left out`}</Note>
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: Colors.card },
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: Colors.header },
  title: {
    flex: 1,
    paddingLeft: Layout.padding,
    lineHeight: Layout.barHeight,
    fontSize: FontSizes.title,
    fontWeight: '500',
    color: Colors.onHeader,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Layout.padding,
    paddingVertical: Layout.gap,
  },
});
