import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { placeMarker } from '../../store/markerActions';
import type { PeakOrder } from '../../store/savedState';
import { useSavedStore } from '../../store/savedStore';
import { IconAction } from '../IconAction';
import { Choice } from '../Sheet/Choice';
import { Note } from '../Sheet/Note';
import { Rows } from './Rows';

interface Props {
  onClose: () => void;
}

const ORDERS: { value: PeakOrder; label: string }[] = [
  { value: 'frequency', label: 'Frequency' },
  { value: 'level', label: 'Level' },
];

export function PeakTable({ onClose }: Props): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const order = useSavedStore((state) => state.peakOrder ?? 'frequency');
  // A tap on either order, the present one too, starts the rows afresh.
  const [sortings, setSortings] = useState(0);
  const sort = (peakOrder: PeakOrder): void => {
    useSavedStore.setState({ peakOrder });
    setSortings(sortings + 1);
  };
  const mark = useCallback(
    (freqHz: number) => {
      placeMarker(freqHz);
      onClose();
    },
    [onClose],
  );
  return (
    <View style={styles.panel}>
      <View
        style={[
          styles.header,
          { height: top + Layout.barHeight, paddingTop: top, paddingRight: right },
        ]}
      >
        <Text role="heading" maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.title}>
          Peaks
        </Text>
        <IconAction icon="close" label="Close" color={Colors.onHeader} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={{ paddingRight: right, paddingBottom: bottom }}>
        <View style={styles.line}>
          <Note>Sort by</Note>
          <Choice label="Sort by" options={ORDERS} value={order} onChange={sort} />
        </View>
        <Rows key={sortings} order={order} onMark={mark} />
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
