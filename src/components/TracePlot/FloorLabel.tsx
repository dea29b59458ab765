import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes } from '../../constants/Layout';
import type { Floor } from '../../services/spectrum/floorChoice';
import { formatLevel } from '../../services/units';
import type { LevelAxis } from './levelAxis';

interface Props {
  trace: Floor;
  levels: LevelAxis;
  lineY: number;
}

const HEIGHT = 14;

/** Under the floor line, or above the plot where there is no room: never on a carrier. */
export function FloorLabel({ trace, levels, lineY }: Props): ReactElement {
  const text = `Floor ${formatLevel(trace.noiseFloorDbm)} dBm`;
  const bottom = levels.bottomY - lineY >= HEIGHT ? levels.bottomY : levels.topY;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.label, trace.floorOnSignals && styles.warning, { top: bottom - HEIGHT }]}
    >
      {trace.floorOnSignals ? `${text}: signals fill the span, and it lies on them` : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 4,
    fontSize: FontSizes.axis,
    lineHeight: HEIGHT,
    color: Colors.floor,
    userSelect: 'none',
  },
  warning: { color: Colors.warning },
});
