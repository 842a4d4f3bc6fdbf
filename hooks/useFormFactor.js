import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH_PX = 700;

/** `isWide` turns sheets into dialogs. `hasSidebar` replaces the tab bar in landscape. */
export function useFormFactor() {
    const { width, height } = useWindowDimensions();
    const isWide = width >= WIDE_MIN_WIDTH_PX;
    return { width, height, isWide, hasSidebar: isWide && width > height };
}
