import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH_PX = 700;
const SHORT_MAX_HEIGHT_PX = 480;

/**
 * `isWide` turns sheets into dialogs. `hasSidebar` replaces the tab bar in landscape. `isShort` is true for
 * a phone in landscape.
 */
export function useFormFactor() {
    const { width, height } = useWindowDimensions();
    const isWide = width >= WIDE_MIN_WIDTH_PX;
    return {
        width,
        height,
        isWide,
        isShort: height <= SHORT_MAX_HEIGHT_PX,
        hasSidebar: isWide && width > height,
    };
}
