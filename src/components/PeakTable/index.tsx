import { type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { FontSizes, ICON_BUTTON, Layout, CONTROL_FONT_SCALE } from '../../constants/Layout';
import { useIsPainted } from '../../hooks/useAfterPaint';
import { Rows } from './Rows';

interface Props {
  onClose: () => void;
}

export function PeakTable({ onClose }: Props): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const isFilled = useIsPainted();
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
        <IconButton
          {...ICON_BUTTON}
          icon="close"
          accessibilityLabel="Close"
          iconColor={Colors.onHeader}
          onPress={onClose}
        />
      </View>
      {isFilled && <Rows onMarked={onClose} />}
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
