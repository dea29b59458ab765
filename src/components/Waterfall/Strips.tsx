import { useMemo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { OWN_LAYER, STALE_OPACITY } from '../../constants/Layout';
import { selectIsGreyed, useScanStore } from '../../store/scan/scanStore';
import type { FrequencyAxis } from '../Drawing/frequencyAxis';
import { coloursOfSteps, geometryOf, LINES_PER_STRIP, pixelsOf, shownDepth } from './geometry';
import type { Look } from './Key';
import { Strip } from './Strip';

interface Props extends Look {
  axis: FrequencyAxis;
}

/** Offsets start again this often, so that a day's scrolling never outgrows a float. */
const LINES_PER_ORIGIN = 16_384;

/** Only the newest strip is ever redrawn. One transform scrolls the rest. */
export function Strips({ axis, height, palette, window, depth }: Props): ReactElement | null {
  const history = useScanStore((state) => state.waterfall);
  const rows = useScanStore((state) => state.wholeFrames);
  const freqsHz = useScanStore((state) => state.freqsHz);
  const isGreyed = useScanStore(selectIsGreyed);
  const shownRows = shownDepth(depth, rows, history?.firstRowMs);
  const colourOfStep = useMemo(() => coloursOfSteps(window), [window]);
  const geometry = useMemo(
    () => freqsHz && geometryOf(freqsHz, axis, height, shownRows, PixelRatio.get()),
    [freqsHz, axis, height, shownRows],
  );
  if (!history || !geometry) return null;

  const lines = Math.ceil(rows / geometry.rowsPerLine);
  const oldest = Math.floor(Math.max(0, lines - geometry.visibleLines) / LINES_PER_STRIP);
  const count = Math.ceil(lines / LINES_PER_STRIP) - oldest;
  const origin = pixelsOf(geometry, lines - (lines % LINES_PER_ORIGIN));
  const translateY = (pixelsOf(geometry, lines) - origin) / geometry.pixelsPerDp;
  const rowsPerStrip = LINES_PER_STRIP * geometry.rowsPerLine;
  return (
    // Android flattens an opaque view, so greying would move every strip and drop its bitmap.
    <View collapsable={false} style={{ height, opacity: isGreyed ? STALE_OPACITY : 1 }}>
      <View style={[OWN_LAYER, { height, transform: [{ translateY }] }]} testID="strips">
        {Array.from({ length: count }, (_, index) => oldest + index).map((strip) => (
          <Strip
            key={strip}
            {...{ history, geometry, palette, colourOfStep, strip, origin }}
            rows={Math.min(rows, (strip + 1) * rowsPerStrip)}
          />
        ))}
      </View>
    </View>
  );
}
