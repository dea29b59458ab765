import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSavedStore } from '../../store/savedStore';
import type { FrequencyAxis } from '../Chart/frequencyAxis';
import { TapArea } from '../Chart/TapArea';
import { Axes } from './Axes';
import { DensityLayer } from './DensityLayer';
import { levelAxis } from './levelAxis';
import { Traces } from './Traces';

interface Props {
  axis: FrequencyAxis;
  height: number;
}

/** Android redraws a whole Svg on any change in it, so each layer has its own. */
export function TracePlot({ axis, height }: Props): ReactElement {
  const { mode, ampTopDbm, ampBottomDbm } = useSavedStore((state) => state.lastConfig);
  const showsDensity = useSavedStore((state) => state.toggles.density);
  const levels = useMemo(
    () => levelAxis(mode, ampTopDbm, ampBottomDbm, height),
    [mode, ampTopDbm, ampBottomDbm, height],
  );
  return (
    <View style={{ height }}>
      <Axes axis={axis} levels={levels} height={height} />
      <TapArea label="Spectrum" axis={axis} height={height}>
        {showsDensity && <DensityLayer axis={axis} levels={levels} />}
        <Traces axis={axis} levels={levels} />
      </TapArea>
    </View>
  );
}
