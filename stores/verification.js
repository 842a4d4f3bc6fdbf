import { createPromptStore } from './createPromptStore';

export const useVerificationStore = createPromptStore();

/** Asks for a code emailed to the user. Resolves to true once the session counts as newly signed in. */
export function requestVerification() {
    return useVerificationStore.getState().open();
}

/** Calls `sendRequest`. On `recentSignInRequired`, verifies the user and calls it once more. */
export async function runWithRecentSignIn(sendRequest) {
    try {
        return await sendRequest();
    } catch (error) {
        if (error.code === 'recentSignInRequired' && (await requestVerification())) return sendRequest();
        throw error;
    }
}
