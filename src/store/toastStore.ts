import { create } from 'zustand';

export interface Toast {
  id: number;
  text: string;
  isProblem: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

let lastId = 0;

export function showToast(
  text: string,
  options?: Partial<Pick<Toast, 'isProblem' | 'action'>>,
): void {
  useToastStore.setState({ toast: { id: ++lastId, text, isProblem: true, ...options } });
}

/** With `text`, only a toast that says so is dismissed. */
export function dismissToast(text?: string): void {
  const { toast } = useToastStore.getState();
  if (toast && (text ?? toast.text) === toast.text) useToastStore.setState({ toast: undefined });
}
