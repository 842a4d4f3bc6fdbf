import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { FONTS } from '../constants/tokens';
import { monitorConnectivity } from '../services/connectivity';
import { restoreSession, useSessionStore } from '../stores/session';

const FONT_SOURCES = {
    [FONTS.regular]: BricolageGrotesque_400Regular,
    [FONTS.semiBold]: BricolageGrotesque_600SemiBold,
    [FONTS.bold]: BricolageGrotesque_700Bold,
};

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored session behind the splash screen. Returns whether screens can render. */
export function useAppStartup() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isSessionRestored = useSessionStore((state) => state.isRestored);
    // A browser redraws text when its font arrives, so the first requests need not wait for the fonts.
    const isReady = isSessionRestored && (areFontsLoaded || fontError !== null || Platform.OS === 'web');

    useEffect(() => {
        monitorConnectivity();
        restoreSession();
    }, []);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady;
}
