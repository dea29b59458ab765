import type { Toggle } from '../../store/saved/savedState';
import { flipMode, flipToggle, useSavedStore } from '../../store/saved/savedStore';
import { playOrPause } from '../../store/scan/scanActions';
import { selectHasWholeFrame, selectIsConnected, useScanStore } from '../../store/scan/scanStore';
import { openSheet } from '../../store/views/viewStore';

export interface Control {
  label: string;
  /** Under the icon, where it differs from the label. */
  caption?: string;
  icon: string;
  onPress: () => void;
  /** Present on toggles only. */
  isOn?: boolean;
  isDisabled?: boolean;
  /** On a narrow screen the lowest go into the menu first. */
  priority: number;
}

const TOGGLES: { name: Toggle; label: string; icon: string }[] = [
  { name: 'maxHold', label: 'Max hold', icon: 'arrow-collapse-up' },
  { name: 'density', label: 'Density', icon: 'blur' },
  { name: 'peaks', label: 'Peaks', icon: 'flag-variant' },
  { name: 'noiseLine', label: 'Noise line', icon: 'format-line-style' },
];

/** The bar's controls, from left to right. */
export function useControls(onOpenPeakTable: () => void): Control[] {
  const isPaused = useScanStore((state) => state.connection === 'paused');
  const isConnected = useScanStore(selectIsConnected);
  const hasFrame = useScanStore(selectHasWholeFrame);
  const mode = useSavedStore((state) => state.lastConfig.mode);
  const toggles = useSavedStore((state) => state.toggles);
  const hasExports = useSavedStore((state) => state.exports.length > 0);
  const isPlaying = isConnected && !isPaused;
  return [
    {
      label: isPlaying ? 'Pause' : 'Play',
      icon: isPlaying ? 'pause' : 'play',
      onPress: playOrPause,
      isDisabled: !isConnected,
      priority: 10,
    },
    {
      label: `Mode: ${mode}`,
      caption: mode,
      icon: 'swap-vertical',
      onPress: flipMode,
      priority: 8,
    },
    ...TOGGLES.map(({ name, ...control }, index) => ({
      ...control,
      onPress: () => flipToggle(name),
      isOn: toggles[name],
      priority: TOGGLES.length - index,
    })),
    { label: 'Settings', icon: 'tune', onPress: () => openSheet('settings'), priority: 9 },
    { label: 'Peak table', icon: 'table', onPress: onOpenPeakTable, priority: 7 },
    {
      label: 'Export',
      icon: 'export-variant',
      onPress: () => openSheet('export'),
      // Past exports must stay within reach with no analyzer.
      isDisabled: !hasFrame && !hasExports,
      priority: 6,
    },
    { label: 'About', icon: 'information-outline', onPress: () => openSheet('about'), priority: 5 },
  ];
}

/** Splits the controls between the bar, which has `slots` places, and a menu that takes one. */
export function fit(controls: Control[], slots: number): { shown: Control[]; rest: Control[] } {
  if (controls.length <= slots) return { shown: controls, rest: [] };
  const first = [...controls].sort((a, b) => b.priority - a.priority).slice(0, slots - 1);
  return {
    shown: controls.filter((control) => first.includes(control)),
    rest: controls.filter((control) => !first.includes(control)),
  };
}
