import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';
import { onSignOut } from './session';

interface ToastOptions {
  icon?: LucideIcon;
  /** A smaller line under the message. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
  /** Its action is the only way to undo, so no other toast replaces it. */
  isUndo?: boolean;
}

/** Oldest first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export const dismissToast = (toast: Toast) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((each) => each !== toast) }));

let lastId = 0;

function show(toast: Omit<Toast, 'id'>) {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ isUndo }) => isUndo), { ...toast, id: ++lastId }],
  }));
}

export const showToast = (message: string, options?: ToastOptions) => show({ message, ...options });

/** Says what was removed, with an Undo button. Several can show at once. */
export const showUndo = (message: string, undo: () => void) =>
  show({ message, isUndo: true, action: { label: 'Undo', onPress: undo } });

// A toast can name what the customer did, and its action can bring that back.
onSignOut(() => useToasts.setState({ toasts: [] }));
