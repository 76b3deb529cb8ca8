import type { StoreApi } from 'zustand/vanilla';

import type { ApplicationState } from '@/lib/state/application-state';

/** A `notice` times out. The other kinds stay until they are dismissed. */
type ToastKind = 'notice' | 'save-failure' | 'invalid-records';

export interface Toast {
  kind: ToastKind;
  message: string;
  action?: { title: string; onPress: () => void };
}

interface StateOwner {
  state: StoreApi<ApplicationState>;
}

/** Shows `toast` in place of the current toast of the same kind. */
export function showToast({ state }: StateOwner, toast: Toast): void {
  state.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ kind }) => kind !== toast.kind), toast],
  }));
}

export function showNotice(
  owner: StateOwner,
  message: string,
  action?: Toast['action'],
): void {
  showToast(owner, { kind: 'notice', message, action });
}

export function dismissToast({ state }: StateOwner, kind: ToastKind): void {
  const { toasts } = state.getState();
  if (toasts.some((toast) => toast.kind === kind)) {
    state.setState({ toasts: toasts.filter((toast) => toast.kind !== kind) });
  }
}
