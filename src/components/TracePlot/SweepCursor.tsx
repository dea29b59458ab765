import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { useScanStore } from '../../store/scanStore';
import { xOf, type FrequencyAxis } from '../Chart/frequencyAxis';
import { MovingLine } from '../Chart/MovingLine';
import type { LevelAxis } from './levelAxis';

interface Props {
  axis: FrequencyAxis;
  levels: LevelAxis;
}

const draw = (d: string, colour: string): ReactElement => <Path d={d} stroke={colour} />;

/** Where the sweep is, on a scan of several sub-bands. */
export function SweepCursor({ axis, levels }: Props): ReactElement | null {
  const freqHz = useScanStore(({ connection, freqsHz, sweptBins }) =>
    connection === 'scanning' && sweptBins !== undefined
      ? freqsHz?.[Math.max(0, sweptBins - 1)]
      : undefined,
  );
  if (freqHz === undefined) return null;
  const x = xOf(axis, freqHz);
  return (
    <MovingLine
      role="progressbar"
      accessible
      accessibilityLabel="Frame progress"
      aria-valuenow={Math.round((100 * x) / axis.width)}
      x={x}
      top={levels.topY}
      height={levels.bottomY - levels.topY}
      colour={Colors.cursor}
      draw={draw}
    />
  );
}
