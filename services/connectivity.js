import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/** Feeds the network state and the app state to TanStack Query, which the whole app reads them from. */
export function monitorConnectivity() {
    onlineManager.setEventListener((setOnline) => {
        const handleNetworkState = ({ isConnected }) => setOnline(isConnected !== false);
        getNetworkStateAsync().then(handleNetworkState);
        const subscription = addNetworkStateListener(handleNetworkState);
        return () => subscription.remove();
    });
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (state) =>
            setFocused(state !== 'background'),
        );
        return () => subscription.remove();
    });
}
