import { create } from 'zustand';

export interface Toast {
  id: number;
  text: string;
  isProblem: boolean;
  action?: { label: string; onPress: () => void };
}

/** The last one shows. The others wait under it, each with its own full time. */
export const useToastStore = create<{ toasts: Toast[]; lastId: number }>(() => ({
  toasts: [],
  lastId: 0,
}));

export function showToast(
  text: string,
  options?: Partial<Pick<Toast, 'isProblem' | 'action'>>,
): void {
  useToastStore.setState(({ toasts, lastId }) => {
    // Two Undos can read alike and still bring back different things.
    const others = toasts.filter((it) => it.action || it.text !== text);
    const id = lastId + 1;
    return { toasts: [...others, { id, text, isProblem: true, ...options }], lastId: id };
  });
}

export function offerUndo(text: string, undo: () => void): void {
  showToast(text, { isProblem: false, action: { label: 'Undo', onPress: undo } });
}

export function dismissToasts(isOver: (toast: Toast) => boolean): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((it) => !isOver(it)) }));
}
