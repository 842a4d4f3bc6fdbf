import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS_PX, SPACING } from '../constants/tokens';

/** Returns the `contentContainerStyle` of a centered scrolling column that ends above the home bar. */
export function useDetailContentStyle(maxWidth = MAX_WIDTHS_PX.page) {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
    return {
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth,
        paddingHorizontal: SPACING.gutter,
        paddingBottom,
    };
}
