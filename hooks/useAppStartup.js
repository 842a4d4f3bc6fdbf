import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { monitorConnectivity } from '../services/connectivity';
import { monitorStoredSession, restoreSession, useSessionStore } from '../stores/session';
import { useAppFonts } from './useAppFonts';

/** Loads the fonts and the stored session behind the splash screen. Returns whether screens can render. */
export function useAppStartup() {
    const areFontsReady = useAppFonts();
    const isSessionRestored = useSessionStore((state) => state.isRestored);
    const isReady = isSessionRestored && areFontsReady;

    useEffect(() => {
        monitorConnectivity();
        restoreSession();
        return monitorStoredSession();
    }, []);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady;
}
