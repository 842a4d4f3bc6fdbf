import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../services/queryClient';
import OverlayHost from './Overlays/OverlayHost';
import PromptHost from './Overlays/PromptHost';
import ToastHost from './Overlays/ToastHost';
import RootView from './RootView';

export default function AppProviders({ children }) {
    return (
        <RootView>
            <QueryClientProvider client={queryClient}>
                <OverlayHost>{children}</OverlayHost>
                <PromptHost />
                <ToastHost />
            </QueryClientProvider>
        </RootView>
    );
}
