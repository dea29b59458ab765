import { memo, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { FontSizes, Layout, CONTROL_FONT_SCALE, Shadows } from '../../constants/Layout';
import { LINK_ERRORS, type LinkError } from '../../services/analyzer/linkErrors';
import { shareConnectionReport } from '../../store/exports/reportActions';
import { retryConnection } from '../../store/scan/scanOwner';
import { useScanStore, type ScanState } from '../../store/scan/scanStore';
import { useToastStore } from '../../store/views/toastStore';
import { useViewStore } from '../../store/views/viewStore';
import { Action } from '../Sheet/Action';
import { Note } from '../Sheet/Note';
import { Toast } from '../Toast';

interface Props {
  waterfallHeight: number;
}

const LINE_HEIGHT = 24;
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
function Hint({ notice, isOverScan }: { notice: LinkError; isOverScan: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(!isOverScan);
  const isStopped = useScanStore(
    ({ connection }) => connection === 'error' || connection === 'permissionPending',
  );
  const isFault = notice !== NO_DEVICE && notice !== AWAITING_PERMISSION;
  return (
    <View role="alert" style={[styles.hint, !isOpen && styles.line]}>
      <Pressable
        role={isOverScan ? 'button' : undefined}
        aria-expanded={isOverScan ? isOpen : undefined}
        disabled={!isOverScan}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.target}
      >
        <View style={styles.words}>
          <Text
            numberOfLines={isOpen ? undefined : 1}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {notice.text}
          </Text>
          {isOpen && <Note isCompact>{notice.advice}</Note>}
        </View>
        {isOverScan && (
          <Icon source={isOpen ? 'chevron-down' : 'chevron-up'} color={Colors.action} size={20} />
        )}
      </Pressable>
      {isOpen && isFault && <Action label="Share report" onPress={shareConnectionReport} />}
      {isOpen && isStopped && <Action label="Retry" mode="contained" onPress={retryConnection} />}
    </View>
  );
}

/** Over the waterfall's oldest rows and above the markers' labels, where they cover no control and no trace. */
export const Notices = memo(function Notices({ waterfallHeight }: Props): ReactElement {
  // A sheet is a window of its own, and carries the toast while it is open.
  const hasSheet = useViewStore((state) => state.sheet !== undefined);
  const toastText = useToastStore((state) => state.toasts.at(-1)?.text);
  const notice = useScanStore(selectNotice);
  const isOverScan = useScanStore((state) => state.frame !== undefined);
  const hasLabels = useScanStore((state) => state.markers.length > 0);
  const labelsHeight = hasLabels ? Layout.markerLabelHeight : 0;
  const bottom = Math.max(
    labelsHeight + (Layout.touchTarget - LINE_HEIGHT) / 2,
    isOverScan ? 0 : waterfallHeight / 2 - 30,
  );
  return (
    <View style={[styles.stack, { bottom }]}>
      {!hasSheet && <Toast />}
      {notice && notice.text !== toastText && (
        <Hint key={`${notice.text} ${isOverScan}`} notice={notice} isOverScan={isOverScan} />
      )}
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
  // The line is lower than its touch target, which reaches past it.
  line: { height: LINE_HEIGHT, paddingVertical: 0 },
  target: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    minHeight: Layout.touchTarget,
    backgroundColor: Colors.unseen,
  },
  words: { flexShrink: 1 },
  text: { fontSize: FontSizes.body, fontWeight: '500', color: Colors.text },
});
