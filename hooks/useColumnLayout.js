import { MAX_WIDTHS_PX } from '../constants/tokens';
import { useFormFactor } from './useFormFactor';

const TWO_COLUMN_WIDTH_PX = 1000;

/** `maxWidth` is the width of a page that contains ResponsiveColumns. */
export function useColumnLayout() {
    const hasTwoColumns = useFormFactor().width >= TWO_COLUMN_WIDTH_PX;
    return { hasTwoColumns, maxWidth: hasTwoColumns ? TWO_COLUMN_WIDTH_PX : MAX_WIDTHS_PX.page };
}
