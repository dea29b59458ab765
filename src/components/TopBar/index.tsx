import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { COMPACT_FONT_SCALE, Layout } from '../../constants/Layout';
import { useShownSpan } from '../../hooks/useShownSpan';
import { clamp, formatRange } from '../../services/units';
import { BarButton } from './BarButton';
import { ConnectionChip } from './ConnectionChip';
import { fit, useControls } from './controls';
import { OverflowMenu } from './OverflowMenu';

interface Props {
  onOpenPeakTable: () => void;
}

/** What the chip and the span read-out need. */
const STATUS_WIDTH = 265;
const MIN_SLOTS = 2;
const LARGE_TITLE_FROM_WIDTH = 880;

export function TopBar({ onOpenPeakTable }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - left - right;
  const textScale = clamp(fontScale, 1, COMPACT_FONT_SCALE);
  const { startHz, stopHz } = useShownSpan();
  const slots = Math.max(
    MIN_SLOTS,
    Math.floor((width / textScale - STATUS_WIDTH) / Layout.barButtonWidth),
  );
  const { shown, rest } = fit(useControls(onOpenPeakTable), slots);
  return (
    <View
      style={[styles.bar, { paddingTop: top, paddingLeft: left + Layout.gap, paddingRight: right }]}
    >
      <ConnectionChip />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.span, width >= LARGE_TITLE_FROM_WIDTH && styles.largeSpan]}
        testID="span-readout"
      >
        {formatRange(startHz, stopHz)}
      </Text>
      {shown.map(({ priority, ...control }) => (
        <BarButton key={priority} {...control} />
      ))}
      {rest.length > 0 && (
        <OverflowMenu controls={rest} anchor={{ x: left + width, y: top + Layout.barHeight }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: Colors.header },
  span: {
    flex: 1,
    minWidth: 90,
    marginLeft: Layout.gap,
    fontSize: 14,
    fontWeight: '500',
    color: Colors.onHeader,
  },
  largeSpan: { fontSize: 17 },
});
