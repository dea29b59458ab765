import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Layout, Shadows } from '../../constants/Layout';
import { useShownSpan } from '../../hooks/useShownSpan';
import { Markers } from '../Markers';
import { TracePlot } from '../TracePlot';
import { Waterfall } from '../Waterfall';
import { Badge, Hint, Progress } from './Status';

const MARGIN = 6;

/** The card that holds the plot over the waterfall, on one frequency axis. */
export function Chart(): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const [size, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  const { startHz, stopHz } = useShownSpan();
  const width = Math.floor(size.width - Layout.chartGutter - Layout.chartRightMargin);
  const axis = useMemo(() => ({ startHz, stopHz, width }), [startHz, stopHz, width]);
  const height = Math.floor(size.height - MARGIN);
  const plotHeight = Math.round(height * Layout.plotShare);
  const clearance = {
    marginLeft: left + MARGIN,
    marginRight: right + MARGIN,
    marginBottom: bottom + MARGIN,
  };
  return (
    <View
      style={[styles.card, clearance]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="chart"
    >
      {width > 0 && height > 0 && (
        <>
          <TracePlot axis={axis} height={plotHeight} />
          <Waterfall axis={axis} height={height - plotHeight} />
          <Markers axis={axis} height={height} />
        </>
      )}
      <Progress />
      <Badge />
      <Hint />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: MARGIN,
    borderRadius: Layout.radius,
    backgroundColor: Colors.card,
    overflow: 'hidden',
    ...Shadows.card,
  },
});
