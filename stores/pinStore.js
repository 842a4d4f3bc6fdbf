import { create } from 'zustand';
import { createPinGrant } from '../services/api/tiles';
import { getServerTimeMs } from '../services/serverClock';
import { createPromptStore } from './createPromptStore';
import { onSignOut } from './session';

// A grant must outlast a debounced command and its request.
const GRANT_MARGIN_MS = 1_500;

/** What the server has said about PINs. The server enforces them; this only decides when to ask. */
export const usePinStore = create(() => ({ grantEndsByTileId: {}, lockoutEndsByTileId: {} }));

export const usePinPromptStore = createPromptStore();

function setTileTime(field, tileId, timestamp) {
    usePinStore.setState((state) => ({ [field]: { ...state[field], [tileId]: timestamp } }));
}

export function hasPinGrant(tileId) {
    return Date.parse(usePinStore.getState().grantEndsByTileId[tileId]) - GRANT_MARGIN_MS > getServerTimeMs();
}

export function clearPinGrant(tileId) {
    setTileTime('grantEndsByTileId', tileId, undefined);
}

/** Records the grant if `pin` is correct. Otherwise records any lockout and rejects with the ApiError. */
export async function submitPin(tileId, pin) {
    try {
        const { expiresAt } = await createPinGrant(tileId, pin);
        setTileTime('grantEndsByTileId', tileId, expiresAt);
    } catch (error) {
        if (error.retryAt) setTileTime('lockoutEndsByTileId', tileId, error.retryAt);
        throw error;
    }
}

/**
 * Opens Panel View's PIN sheet.
 * @param {{tileId: string, title: string, actionLabel: string}} options
 * @returns {Promise<boolean>} Whether the correct PIN was entered.
 */
export function requestPin(options) {
    return usePinPromptStore.getState().open(options);
}

onSignOut(() => usePinStore.setState(usePinStore.getInitialState()));
