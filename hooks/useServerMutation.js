import { useMutation, useQueryClient } from '@tanstack/react-query';
import { triggerHaptic } from '../services/haptics';
import { showErrorToast, showToast } from '../stores/toast';
import { runWithRecentSignIn } from '../stores/verification';

/**
 * A mutation of a location, panel or theme. Their lists embed each other's names, counts and colors, so
 * it refetches every active query. Without `failureTitle` it shows no toast, and the caller shows `error`.
 */
export function useServerMutation({ mutationFn, successTitle, failureTitle, onSuccess }) {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (variables) => runWithRecentSignIn(() => mutationFn(variables)),
        onSuccess(result) {
            triggerHaptic('success');
            if (successTitle) showToast({ tone: 'success', title: successTitle });
            onSuccess?.(result);
        },
        onError(error) {
            if (failureTitle) showErrorToast(error, failureTitle);
        },
        onSettled() {
            queryClient.invalidateQueries();
        },
    });
}
