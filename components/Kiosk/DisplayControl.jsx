import * as Brightness from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';

// At 0, some Android devices turn the backlight off, which would hide the clock.
const DIM_BRIGHTNESS = 0.01;

/** Resolves to a function that restores the brightness. */
async function lowerBrightness() {
    const previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(DIM_BRIGHTNESS);
    return Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync
        : () => Brightness.setBrightnessAsync(previousBrightness);
}

function logBrightnessError(error) {
    console.warn('set the screen brightness', error);
}

function WakeLock() {
    // Deactivation rejects when Android has already destroyed the activity.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

/** Applies kiosk mode to the display while mounted. */
export default function DisplayControl({ hideSystemBars, keepAwake, isDimmed }) {
    const areBarsHidden = hideSystemBars || isDimmed;

    useEffect(() => {
        if (!isDimmed) return undefined;
        const lowering = lowerBrightness().catch(logBrightnessError);
        return () => {
            lowering.then((restoreBrightness) => restoreBrightness?.()).catch(logBrightnessError);
        };
    }, [isDimmed]);

    // <NavigationBar hidden> makes its last value the default, so unmounting it would leave the bar hidden.
    useEffect(() => {
        if (!areBarsHidden || Platform.OS !== 'android') return undefined;
        NavigationBar.setHidden(true);
        return () => NavigationBar.setHidden(false);
    }, [areBarsHidden]);

    return (
        <>
            <StatusBar style="light" hidden={areBarsHidden} />
            {keepAwake && <WakeLock />}
        </>
    );
}
