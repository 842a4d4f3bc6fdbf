import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { useFonts } from 'expo-font';
import { FONTS } from '../constants/tokens';

const FONT_SOURCES = {
    [FONTS.regular]: BricolageGrotesque_400Regular,
    [FONTS.semiBold]: BricolageGrotesque_600SemiBold,
    [FONTS.bold]: BricolageGrotesque_700Bold,
};

/** Loads the bundled fonts. Returns whether text can render. */
export function useAppFonts() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    return areFontsLoaded || fontError !== null;
}
