import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { formatMhz } from '../../services/units';
import { xOf } from '../Drawing/frequencyAxis';
import { Label, labelWidth } from '../Drawing/Label';
import { yOf, type PlotAxes } from '../Drawing/levelAxis';
import { UNITS } from '../Drawing/shownLevel';
import { roundTicks } from './ticks';

interface Props extends PlotAxes {
  height: number;
}

const LEFT = Layout.chartGutter;
const LEVEL_LABEL_X = LEFT - 5;

export const Axes = memo(function Axes({ axis, levels, height }: Props): ReactElement {
  const { startHz, stopHz, width } = axis;
  const { mode, top, bottom, topY, bottomY } = levels;
  const frequencies = roundTicks(startHz, stopHz, width, 64);
  const steps = roundTicks(mode === 'SNR' ? 0 : bottom, top, bottomY - topY, 22);
  const grid = [
    ...frequencies.map((hz) => `M${LEFT + xOf(axis, hz)} ${topY}V${bottomY}`),
    ...steps.map((level) => `M${LEFT} ${yOf(levels, level)}h${width}`),
  ];

  const [start, stop] = [formatMhz(startHz), `${formatMhz(stopHz)} MHz`];
  const isClearOfEnds = (hz: number): boolean => {
    const reach = labelWidth(formatMhz(hz)) / 2 + 6;
    const x = xOf(axis, hz);
    return x - reach > labelWidth(start) && x + reach < width - labelWidth(stop);
  };
  const baseline = bottomY + 13;
  return (
    <Svg width={LEFT + width + 1} height={height} testID="axes">
      <Path d={grid.join('')} stroke={Colors.grid} />
      <Path d={`M${LEFT} ${topY}h${width}V${bottomY}H${LEFT}z`} stroke={Colors.rule} fill="none" />
      <Label x={LEVEL_LABEL_X} y={topY - 6} textAnchor="end" fill={Colors.text}>
        {UNITS[mode]}
      </Label>
      {steps.map((level) => (
        <Label
          key={level}
          x={LEVEL_LABEL_X}
          y={Math.max(topY + 7, yOf(levels, level) + 4)}
          textAnchor="end"
        >
          {String(level)}
        </Label>
      ))}
      <Label x={LEFT} y={baseline} textAnchor="start" fill={Colors.text}>
        {start}
      </Label>
      {frequencies.filter(isClearOfEnds).map((hz) => (
        <Label key={hz} x={LEFT + xOf(axis, hz)} y={baseline} textAnchor="middle">
          {formatMhz(hz)}
        </Label>
      ))}
      <Label x={LEFT + width} y={baseline} textAnchor="end" fill={Colors.text}>
        {stop}
      </Label>
    </Svg>
  );
});
