import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Layout, Shadows } from '../../constants/Layout';
import { useShownSpan } from '../../hooks/useShownSpan';
import { useSavedStore } from '../../store/saved/savedStore';
import { useShieldStore } from '../../store/shieldStore';
import { useViewStore } from '../../store/views/viewStore';
import { levelAxis } from '../Drawing/levelAxis';
import { TapArea } from '../Drawing/TapArea';
import { MarkerLabels } from '../Markers/MarkerLabels';
import { MarkerLines } from '../Markers/MarkerLines';
import { Axes } from '../TracePlot/Axes';
import { DensityLayer } from '../TracePlot/DensityLayer';
import { PeakNames } from '../TracePlot/PeakNames';
import { SweepCursor } from '../TracePlot/SweepCursor';
import { Traces } from '../TracePlot/Traces';
import { Waterfall } from '../Waterfall';
import { Notices } from './Notices';
import { StatusLine } from './StatusLine';

type Size = Record<'width' | 'height', number>;

const MARGIN = 6;
/** With less, as behind a keyboard, there is no room for a plot. */
const MIN_HEIGHT = 100;

/** The card that holds the plot over the waterfall, on one frequency axis. */
export function Chart(): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  // On Android, gesture handlers reach through the menu's overlay, which has no background.
  const isUnderMenu = useViewStore((state) => state.isMenuOpen);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const width = Math.floor(size.width - Layout.chartGutter - Layout.chartRightMargin);
  const height = Math.floor(size.height - MARGIN);
  const clearance = {
    marginLeft: left + MARGIN,
    marginRight: right + MARGIN,
    marginBottom: bottom + MARGIN,
  };
  return (
    <View
      style={[styles.card, clearance, isUnderMenu && styles.untouchable]}
      onLayout={({ nativeEvent: { layout } }) => {
        setSize(layout);
        const labelsTop = layout.y + layout.height - MARGIN - Layout.markerLabelHeight;
        useShieldStore.setState({ labelsTop });
      }}
      testID="chart"
    >
      {width > 0 && height >= MIN_HEIGHT && <Layers width={width} height={height} />}
      <StatusLine />
      <Notices waterfallHeight={height * (1 - Layout.plotShare)} />
    </View>
  );
}

/** From the back to the front. Android redraws a whole Svg on any change in it, so each has its own. */
const Layers = memo(function Layers({ width, height }: Size): ReactElement {
  const { startHz, stopHz } = useShownSpan();
  const mode = useSavedStore((state) => state.lastConfig.mode);
  const ampTopDbm = useSavedStore((state) => state.lastConfig.ampTopDbm);
  const ampBottomDbm = useSavedStore((state) => state.lastConfig.ampBottomDbm);
  const plotHeight = Math.round(height * Layout.plotShare);
  const axis = useMemo(() => ({ startHz, stopHz, width }), [startHz, stopHz, width]);
  const window = useMemo(() => ({ ampTopDbm, ampBottomDbm }), [ampTopDbm, ampBottomDbm]);
  const levels = useMemo(() => levelAxis(mode, window, plotHeight), [mode, window, plotHeight]);
  return (
    <>
      <Axes axis={axis} levels={levels} height={plotHeight} />
      <DensityLayer axis={axis} levels={levels} window={window} />
      <Waterfall axis={axis} window={window} height={height - plotHeight} />
      <MarkerLines
        axis={axis}
        levels={levels}
        waterfallTop={plotHeight}
        bottom={height - Layout.markerLabelHeight - Layout.markerLeaderHeight}
      />
      <SweepCursor axis={axis} levels={levels} />
      <TapArea label="Spectrum" axis={axis} height={plotHeight}>
        <Traces axis={axis} levels={levels} />
        <PeakNames axis={axis} levels={levels} />
      </TapArea>
      <MarkerLabels axis={axis} top={height - Layout.markerLabelHeight} />
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: MARGIN,
    borderRadius: Layout.radius,
    backgroundColor: Colors.card,
    overflow: 'hidden',
    ...Shadows.card,
  },
  untouchable: { pointerEvents: 'none' },
});
