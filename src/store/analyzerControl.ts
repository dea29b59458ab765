import type { DeviceInfo } from '../services/analyzer/device';
import { AnalyzerLink, type ConnectionState } from '../services/analyzer/link';
import { LINK_ERRORS, type LinkError } from '../services/analyzer/linkErrors';
import { systemClock } from '../services/clock';
import { FramedPort } from '../services/serial/serialPort';
import { createTransport } from '../services/serial/transport';
import { formatRange, type Span } from '../services/units';
import { keepMarkersWithin } from './markerStore';
import type { ScanConfig } from './savedState';
import { saveConfig, useSavedStore } from './savedStore';
import { clearResults, takeFrame } from './scanResults';
import { useScanStore } from './scanStore';
import { dismissToast, showToast } from './toastStore';

let link: AnalyzerLink | undefined;
let isForeground = true;
/** Android can rebuild the screen while the last one's link is still handing the analyzer back. */
let lastLinkClosed: Promise<void> = Promise.resolve();

/** Starts watching for an analyzer, and gives the function that stops it. */
export function startLink(): () => void {
  const started = lastLinkClosed.then(() => {
    const transport = createTransport();
    const onUnstable = (): void => showToast('Link unstable');
    const listener = { onState, onScan, onFrame: takeFrame, onUnstable };
    const { lastConfig } = useSavedStore.getState();
    useScanStore.setState({ isSimulated: transport.isSimulated ?? false });
    link = new AnalyzerLink(new FramedPort(transport), systemClock, listener, lastConfig);
    link.setForeground(isForeground);
    link.connect();
    return link;
  });
  return () => {
    lastLinkClosed = started.then((it) => it.close());
  };
}

export function setForeground(isNowForeground: boolean): void {
  isForeground = isNowForeground;
  link?.setForeground(isForeground);
}

export function retryConnection(): void {
  link?.connect(true);
}

export function playOrPause(): void {
  if (useScanStore.getState().connection === 'paused') link?.play();
  else link?.pause();
}

/** Saves the settings and starts a new scan with them. */
export function applyConfig(config: ScanConfig & { span: Span }): void {
  saveConfig(config);
  clearResults();
  keepMarkersWithin(config.span);
  link?.restartScan(config);
}

function onState(connection: ConnectionState, error?: LinkError): void {
  useScanStore.setState((before) => {
    const isLost = ['disconnected', 'permissionPending', 'error'].includes(connection);
    const isResumed = before.connection === 'paused';
    return { connection, error, isStale: before.isStale || isLost || isResumed };
  });
  if (error === LINK_ERRORS.denied) {
    showToast(error.text, { action: { label: 'Retry', onPress: retryConnection } });
  } else {
    dismissToast(LINK_ERRORS.denied.text);
  }
}

/** The same analyzer on the same span resumes the scan. Anything else starts a new one. */
function onScan(device: DeviceInfo, span: Span): void {
  const { lastConfig, lastDevice } = useSavedStore.getState();
  const wanted = lastConfig.span;
  const isWantedSpan = wanted?.startHz === span.startHz && wanted.stopHz === span.stopHz;
  if (wanted && !isWantedSpan) {
    const range = formatRange(wanted.startHz, wanted.stopHz);
    showToast(`${device.model} cannot reach ${range}, so its own span is scanned`);
  }
  const isSameAnalyzer = (['model', 'module', 'firmware'] as const).every(
    (field) => device[field] === lastDevice?.[field],
  );
  if (!isWantedSpan || !isSameAnalyzer) {
    clearResults();
    keepMarkersWithin(span);
  }
  if (!isWantedSpan || JSON.stringify(device) !== JSON.stringify(lastDevice)) {
    const module = device.otherModule && device.module;
    useSavedStore.setState({ lastDevice: device, lastConfig: { ...lastConfig, module, span } });
  }
}
