import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';
import { Layout, OWN_LAYER } from '../../constants/Layout';

interface Props extends ViewProps {
  /** On the frequency axis. */
  x: number;
  top: number;
  height: number;
  /** Where it is left out, from its own top. */
  gapFrom?: number;
  gapTo?: number;
  colour: string;
  /** Draws on the path that it is given. It must be the same function every time. */
  draw: (d: string, colour: string) => ReactNode;
}

const WIDTH = 4;

const Line = memo(function Line({
  height,
  gapFrom = 0,
  gapTo = 0,
  colour,
  draw,
}: Pick<Props, 'height' | 'gapFrom' | 'gapTo' | 'colour' | 'draw'>): ReactElement {
  return (
    <Svg width={WIDTH} height={height} fill="none">
      {draw(`M${WIDTH / 2} 0V${gapFrom}M${WIDTH / 2} ${gapTo}V${height}`, colour)}
    </Svg>
  );
});

/** An upright line in a narrow Svg, which is drawn once and then only moved. */
export function MovingLine({
  x,
  top,
  height,
  gapFrom,
  gapTo,
  colour,
  draw,
  ...view
}: Props): ReactElement {
  return (
    <View {...view} style={[styles.line, { top, transform: [{ translateX: x }] }]}>
      <Line {...{ height, gapFrom, gapTo, colour, draw }} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: Layout.chartGutter - WIDTH / 2,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
});
