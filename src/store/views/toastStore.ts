import { create } from 'zustand';

export interface Toast {
  id: number;
  text: string;
  isProblem: boolean;
  action?: { label: string; onPress: () => void };
  /** It is withdrawn as soon as a change of the scan makes this false. */
  holds?: () => boolean;
}

/** An Undo of a reset holds a whole layer, so only so many of the scan's toasts wait. */
const MAX_SCAN_TOASTS = 5;

/** The last one shows. The others wait under it, each with its own full time. */
export const useToastStore = create<{ toasts: Toast[]; lastId: number }>(() => ({
  toasts: [],
  lastId: 0,
}));

export function showToast(
  text: string,
  options?: Partial<Pick<Toast, 'isProblem' | 'action' | 'holds'>>,
): void {
  useToastStore.setState(({ toasts, lastId }) => {
    // Two Undos can read alike and still bring back different things.
    const others = toasts.filter((it) => it.action || it.text !== text);
    const all = [...others, { id: lastId + 1, text, isProblem: true, ...options }];
    const oneTooMany = all.filter((it) => it.holds).at(-1 - MAX_SCAN_TOASTS);
    return { toasts: all.filter((it) => it !== oneTooMany), lastId: lastId + 1 };
  });
}

export function offerUndo(text: string, undo: () => void, holds?: () => boolean): void {
  if (holds?.() ?? true)
    showToast(text, { isProblem: false, action: { label: 'Undo', onPress: undo }, holds });
}

export function dismissToasts(isOver: (toast: Toast) => boolean): void {
  const { toasts } = useToastStore.getState();
  if (toasts.some(isOver)) useToastStore.setState({ toasts: toasts.filter((it) => !isOver(it)) });
}
