import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS_PX, SIDEBAR_WIDTH_PX, SPACING, TAB_BAR_CLEARANCE_PX } from '../constants/tokens';
import { useFormFactor } from './useFormFactor';

const WIDE_GUTTER_PX = 32;

/** Returns the `contentStyle` of a tab's scroll view, clear of the tab bar, and the width inside it. */
export function useTabPageLayout() {
    const { width, isWide, hasSidebar } = useFormFactor();
    const insets = useSafeAreaInsets();
    const gutterPx = isWide ? WIDE_GUTTER_PX : SPACING.gutter;
    const pageWidth = width - insets.left - insets.right - (hasSidebar ? SIDEBAR_WIDTH_PX : 0);
    return {
        hasSidebar,
        contentWidth: Math.min(pageWidth, MAX_WIDTHS_PX.widePage) - 2 * gutterPx,
        contentStyle: {
            flexGrow: 1,
            alignSelf: 'center',
            width: '100%',
            maxWidth: MAX_WIDTHS_PX.widePage,
            paddingHorizontal: gutterPx,
            paddingBottom: insets.bottom + (hasSidebar ? gutterPx : TAB_BAR_CLEARANCE_PX),
        },
    };
}
