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

function WakeLock() {
    useKeepAwake();
    return null;
}

/** Applies kiosk mode to the display while mounted. */
export default function DisplayControl({ hideSystemBars, keepAwake, isDimmed }) {
    useEffect(() => {
        if (!isDimmed) return undefined;
        const lowering = lowerBrightness();
        return () => {
            lowering.then((restoreBrightness) => restoreBrightness());
        };
    }, [isDimmed]);

    return (
        <>
            <StatusBar style="light" hidden={hideSystemBars || isDimmed} />
            <NavigationBar hidden={hideSystemBars || isDimmed} />
            {keepAwake && <WakeLock />}
        </>
    );
}
