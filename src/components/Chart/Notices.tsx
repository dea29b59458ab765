import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE, Shadows } from '../../constants/Layout';
import { LINK_ERRORS, type LinkError } from '../../services/analyzer/linkErrors';
import { shareConnectionReport } from '../../store/reportActions';
import { retryConnection } from '../../store/scanOwner';
import { useScanStore, type ScanState } from '../../store/scanStore';
import { useSheetStore } from '../../store/sheetStore';
import { Action } from '../Sheet/Action';
import { Toast } from '../Toast';

interface Props {
  waterfallHeight: number;
}

const NO_DEVICE = {
  text: 'Connect the analyzer with a data-capable OTG cable',
  advice:
    'Switch the RF Explorer on, with its USB speed at 500 kbps.' +
    (Platform.OS === 'web' ? ' Then tap "No device", top left, to choose its port.' : ''),
};
const AWAITING_PERMISSION = {
  text: 'Waiting for USB permission',
  advice: 'Allow access in the prompt. If there is none, Retry asks again.',
};

function selectNotice({ connection, error, isUnstable }: ScanState): LinkError | undefined {
  if (connection === 'disconnected') return NO_DEVICE;
  if (connection === 'permissionPending') return AWAITING_PERMISSION;
  return error ?? (isUnstable ? LINK_ERRORS.unstable : undefined);
}

/** Why there is no live trace, or why not to trust it, and what to do about that. */
function Hint(): ReactElement | null {
  const notice = useScanStore(selectNotice);
  const isStopped = useScanStore(
    ({ connection }) => connection === 'error' || connection === 'permissionPending',
  );
  if (!notice) return null;
  const isFault = notice !== NO_DEVICE && notice !== AWAITING_PERMISSION;
  return (
    <View role="alert" style={[styles.hint, notice === NO_DEVICE && styles.untouchable]}>
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.text}>
          {notice.text}
        </Text>
        <Text maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.advice}>
          {notice.advice}
        </Text>
      </View>
      {isFault && <Action label="Share report" onPress={shareConnectionReport} />}
      {isStopped && <Action label="Retry" mode="contained" onPress={retryConnection} />}
    </View>
  );
}

/** Over the waterfall and above the markers' labels, so that they cover no control and no trace. */
export const Notices = memo(function Notices({ waterfallHeight }: Props): ReactElement {
  // A sheet is a window of its own, and carries the toast while it is open.
  const hasSheet = useSheetStore((state) => state.open !== undefined);
  const bottom = Math.max(Layout.markerLabelHeight + Layout.gap, waterfallHeight / 2 - 30);
  return (
    <View style={[styles.stack, { bottom }]}>
      {!hasSheet && <Toast />}
      <Hint />
    </View>
  );
});

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: Layout.chartGutter + 4,
    right: Layout.chartRightMargin + 4,
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'box-none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    maxWidth: '100%',
    paddingHorizontal: Layout.padding,
    paddingVertical: 6,
    borderRadius: Layout.radius,
    backgroundColor: Colors.card,
    ...Shadows.card,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flexShrink: 1 },
  text: { fontSize: FontSizes.body, fontWeight: '500', color: Colors.text },
  advice: { fontSize: FontSizes.small, color: Colors.secondaryText },
});
