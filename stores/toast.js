import { create } from 'zustand';
import { triggerHaptic } from '../services/haptics';
import { getErrorMessage } from '../utils/errorMessages';
import { onSignOut } from './session';

let lastToastId = 0;

export const useToastStore = create(() => ({ toast: null }));

/**
 * Replaces the visible toast.
 * @param {{title: string, message?: string, tone?: string, icon?: Function,
 *     action?: {label: string, onPress: () => void}}} toast
 */
export function showToast(toast) {
    lastToastId += 1;
    useToastStore.setState({ toast: { ...toast, id: lastToastId } });
}

/** Shows the user-facing text of `error`, under `title` if one is given. */
export function showErrorToast(error, title) {
    const message = getErrorMessage(error);
    triggerHaptic('error');
    showToast(title ? { tone: 'error', title, message } : { tone: 'error', title: message });
}

export function hideToast() {
    useToastStore.setState({ toast: null });
}

onSignOut(hideToast);
