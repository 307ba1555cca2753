import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { IconName } from '../Icon';

export interface ConfirmOptions {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface NamePromptOptions {
  title: string;
  label?: string;
  initialName?: string;
  placeholder?: string;
  hint?: string;
  submitLabel?: string;
  /** Validates a name that passes the rules for all names. */
  getError?: (name: string) => string | undefined;
}

export interface MenuOption {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Called after the menu has closed. */
  onSelect: () => unknown;
}

export type DialogRequest =
  | ({ kind: 'confirm'; resolve: (isConfirmed: boolean) => void } & ConfirmOptions)
  | ({ kind: 'name'; resolve: (name: string | null) => void } & NamePromptOptions)
  | { kind: 'menu'; title: string; options: readonly MenuOption[] };

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  /** The mounted hosts. Only the last one renders. */
  hostIds: readonly string[];
  /** A queue: the first request is on screen. */
  dialogs: readonly (DialogRequest & { id: number })[];
  toast: ToastOptions | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  hostIds: [],
  dialogs: [],
  toast: null,
}));

let nextDialogId = 0;

/** A repeat of a queued request comes from a double tap, and is answered as canceled. */
function enqueueDialog(request: DialogRequest): void {
  const isRepeat = useOverlayStore
    .getState()
    .dialogs.some(({ kind, title }) => kind === request.kind && title === request.title);
  if (isRepeat) {
    if (request.kind === 'confirm') request.resolve(false);
    if (request.kind === 'name') request.resolve(null);
    return;
  }
  const dialog = { ...request, id: nextDialogId++ };
  useOverlayStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
}

export function dequeueDialog(): void {
  useOverlayStore.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
}

/** Returns the function that unregisters the host. Unregistering the last one resets the store. */
export function registerOverlayHost(hostId: string): () => void {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    const hostIds = useOverlayStore.getState().hostIds.filter((id) => id !== hostId);
    useOverlayStore.setState(hostIds.length > 0 ? { hostIds } : useOverlayStore.getInitialState());
  };
}

/** Resolves after the sheet has closed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => enqueueDialog({ kind: 'confirm', ...options, resolve }));
}

/** Resolves with a valid, trimmed name, or with null if the user cancels. */
export function promptForName(options: NamePromptOptions): Promise<string | null> {
  return new Promise((resolve) => enqueueDialog({ kind: 'name', ...options, resolve }));
}

/** Entries of `options` that are false are omitted. */
export function showOptionsMenu(title: string, options: readonly (MenuOption | false)[]): void {
  enqueueDialog({ kind: 'menu', title, options: options.filter((option) => option !== false) });
}

export function showToast(toast: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}
