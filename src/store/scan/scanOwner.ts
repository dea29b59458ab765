import { LINK_ERRORS } from '../../services/analyzer/linkErrors';
import type { DeviceInfo } from '../../services/analyzer/plan/device';
import { systemClock } from '../../services/clock';
import { LiveScan, type ScanSnapshot, type ScanUndo } from '../../services/scan/liveScan';
import { FramedPort } from '../../services/serial/serialPort';
import { createTransport } from '../../services/serial/transport';
import { formatRange, isSameSpan, type Span } from '../../services/units';
import { scanSettingsOf } from '../saved/savedState';
import { saveConfig, useSavedStore } from '../saved/savedStore';
import { dismissToasts, offerUndo, showToast } from '../views/toastStore';
import { useScanStore } from './scanStore';

/** The app's one live scan, made on first use. */
export function liveScan(): LiveScan {
  const existing = useScanStore.getState().owner;
  if (existing) return existing;
  const transport = createTransport();
  const settings = scanSettingsOf(useSavedStore.getState().lastConfig);
  const listener = {
    onSnapshot,
    onDevice,
    onSetAside: offerScanBack,
    onFlood: () => showToast('Link unstable'),
  };
  const owner = new LiveScan(new FramedPort(transport), systemClock, settings, listener);
  useScanStore.setState({ owner, isSimulated: transport.isSimulated ?? false });
  owner.link.connect();
  return owner;
}

export function retryConnection(): void {
  liveScan().link.connect(true);
}

/** `undoMore` takes back what else the same Apply changed. */
export function offerScanBack({ settings, run, canRun }: ScanUndo, undoMore?: () => void): void {
  const undo = (): void => {
    saveConfig({ measuredConstants: undefined, ...settings });
    undoMore?.();
    run();
  };
  offerUndo('A new scan has begun', undo, canRun);
}

function onSnapshot(snapshot: ScanSnapshot): void {
  const isDenied = (): boolean => useScanStore.getState().error === LINK_ERRORS.denied;
  const wasDenied = isDenied();
  useScanStore.setState(snapshot);
  dismissToasts(({ holds }) => holds?.() === false);
  if (wasDenied || !isDenied()) return;
  showToast(LINK_ERRORS.denied.text, {
    action: { label: 'Retry', onPress: retryConnection },
    holds: isDenied,
  });
}

function onDevice(device: DeviceInfo, span: Span): void {
  const { lastConfig, lastDevice } = useSavedStore.getState();
  const wanted = lastConfig.span;
  if (!wanted) {
    saveConfig({ span, module: device.otherModule && device.module });
  } else if (!isSameSpan(wanted, span) && !isSameSpan(useScanStore.getState().span, span)) {
    const range = formatRange(wanted.startHz, wanted.stopHz);
    showToast(`${device.model} cannot reach ${range}, so its own span is scanned`);
  }
  if (JSON.stringify(device) !== JSON.stringify(lastDevice)) {
    useSavedStore.setState({ lastDevice: device });
  }
}
