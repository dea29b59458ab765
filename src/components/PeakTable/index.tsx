import { type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { AfterPaint } from '../../hooks/useAfterPaint';
import { IconAction } from '../IconAction';
import { Rows } from './Rows';

interface Props {
  onClose: () => void;
}

export function PeakTable({ onClose }: Props): ReactElement {
  const { top, right } = useSafeAreaInsets();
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
      <AfterPaint>
        <Rows onMarked={onClose} />
      </AfterPaint>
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
});
