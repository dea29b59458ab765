import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { useCalmScan } from '../../hooks/useCalmScan';
import { highestOver, lowestOver } from '../../services/spectrum/maths/statistics';
import { previewSmoothing } from '../../services/spectrum/survey/preview';
import type { Smoothing } from '../../services/spectrum/trace/smoothing';
import { evenColumns } from '../Drawing/columns';
import { tracePath } from '../Drawing/tracePath';
import { Note } from '../Sheet/Note';

const WIDTH = 600;
const HEIGHT = 72;

export const SmoothingPreview = memo(function SmoothingPreview(
  smoothing: Smoothing | object,
): ReactElement {
  const detections = useCalmScan((state) => state.detections);
  if (!('smoothWindow' in smoothing) || detections.length === 0) {
    return (
      <View style={[styles.box, styles.empty]}>
        <Note>The preview needs a first frame, and a valid window and bias constant.</Note>
      </View>
    );
  }

  const { rawDbm, smoothDbm, ripple } = previewSmoothing(detections, smoothing);
  const top = highestOver(rawDbm) + 3;
  const bottom = lowestOver(rawDbm) - 1;
  const toY = (level: number): number => (HEIGHT * (top - level)) / (top - bottom);
  const columns = evenColumns(rawDbm.length, WIDTH);
  return (
    <>
      <View style={styles.box} role="img" accessibilityLabel="Preview: raw against smoothed">
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={tracePath(rawDbm, columns, toY)} stroke={Colors.rawTrace} fill="none" />
          <Path
            d={tracePath(smoothDbm, columns, toY)}
            stroke={Colors.trace}
            strokeWidth={1.5}
            fill="none"
            testID="preview-trace"
          />
        </Svg>
      </View>
      <Note>
        {ripple
          ? `Ripple: ${ripple.rawDb.toFixed(1)} dB raw (grey), ${ripple.smoothDb.toFixed(1)} dB smoothed (blue)`
          : 'Raw in grey, smoothed in blue. There is too little noise here to give a ripple.'}
      </Note>
    </>
  );
});

const styles = StyleSheet.create({
  box: { height: HEIGHT + 2, borderWidth: 1, borderColor: Colors.rule, borderRadius: 4 },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
