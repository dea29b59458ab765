import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import type { AmplitudeWindow } from '../../services/spectrum/history/levelRange';

export interface Look {
  palette: string[];
  window: AmplitudeWindow;
  depth: number;
  height: number;
}

const REACH_EVERY_MS = 1000;

function formatDuration(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  if (seconds < 100) return `${seconds} s`;
  return seconds < 5970 ? `${Math.round(seconds / 60)} min` : `${(seconds / 3600).toFixed(1)} h`;
}

const label = (text: string, testID = 'waterfall-key'): ReactElement => (
  <Text allowFontScaling={false} style={styles.text} testID={testID}>
    {text}
  </Text>
);

/** How far back the rows on screen go. */
function Reach({ depth }: Pick<Look, 'depth'>): ReactElement {
  const text = useCalmScan(({ waterfall }) => {
    const ms = waterfall?.reachMs(depth);
    return ms ? `Last\n${formatDuration(ms)}` : undefined;
  }, REACH_EVERY_MS);
  return <View style={styles.reach}>{text && label(text, 'waterfall-reach')}</View>;
}

/** Beside the waterfall: the level of each colour, and the time that it covers. */
export function Key({ palette, window, depth, height }: Look): ReactElement {
  return (
    <View style={[styles.key, { height }]}>
      {label(`dBm\n${Math.round(window.ampTopDbm)}`)}
      <View style={styles.bar}>
        {palette.map((backgroundColor, index) => (
          <View key={index} style={{ flex: 1, backgroundColor }} />
        ))}
      </View>
      {label(String(Math.round(window.ampBottomDbm)))}
      <Reach depth={depth} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: { width: Layout.chartGutter - 3, alignItems: 'flex-end' },
  bar: { flex: 1, width: 8, flexDirection: 'column-reverse' },
  reach: { height: 30, justifyContent: 'flex-end' },
  text: { textAlign: 'right', fontSize: FontSizes.axis, lineHeight: 13, color: Colors.text },
});
