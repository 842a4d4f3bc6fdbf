import { DarkTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import AppProviders from '../components/AppProviders';
import ErrorState from '../components/ErrorState';
import KioskGate from '../components/Kiosk/KioskGate';
import Screen from '../components/Screen';
import { COLORS } from '../constants/tokens';
import { useKioskRecovery } from '../hooks/kiosk/useKioskRecovery';
import { useAppStartup } from '../hooks/useAppStartup';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.page } };

export function ErrorBoundary({ error, retry }) {
    useKioskRecovery(error, retry);
    return (
        <Screen>
            <ErrorState error={error} onRetry={retry} />
        </Screen>
    );
}

export default function RootLayout() {
    const isReady = useAppStartup();
    if (!isReady) return null;
    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <AppProviders>
                <KioskGate>
                    <Slot />
                </KioskGate>
            </AppProviders>
        </ThemeProvider>
    );
}
