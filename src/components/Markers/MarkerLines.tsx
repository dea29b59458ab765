import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { useShownMarkers } from '../../hooks/useShownMarkers';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { MovingLine } from '../Chart/MovingLine';
import type { LevelAxis } from '../TracePlot/levelAxis';

interface Props {
  axis: FrequencyAxis;
  levels: LevelAxis;
  waterfallTop: number;
  bottom: number;
}

/** Dashed over white, to show on any palette and to let the carrier under it show too. */
const draw = (d: string, colour: string): ReactElement => (
  <>
    <Path d={d} stroke={Colors.card} strokeDasharray="3 5" strokeWidth={3} />
    <Path d={d} stroke={colour} strokeDasharray="3 5" strokeWidth={1.5} testID="marker-lines" />
  </>
);

/** Across both views, but not through the frequencies that are written between them. */
export const MarkerLines = memo(function MarkerLines({
  axis,
  levels,
  waterfallTop,
  bottom,
}: Props): ReactElement[] {
  const top = levels.topY;
  return useShownMarkers().map(({ id, freqHz }) => (
    <MovingLine
      key={id}
      x={xOf(axis, freqHz)}
      top={top}
      height={bottom - top}
      gapFrom={levels.bottomY - top}
      gapTo={waterfallTop - top}
      colour={Colors.markers[id]}
      draw={draw}
    />
  ));
});
