import { COLORS, DEFAULT_THEME } from '../../constants/tokens';
import { createPalette, getTileColors } from '../../utils/palette';

// Sheets keep the app's own colors, whatever the panel's theme.
const SHEET_THEME = { ...DEFAULT_THEME, tileOff: COLORS.sheet };
const CURRENT_PALETTE = createPalette(SHEET_THEME);
const STALE_PALETTE = createPalette(SHEET_THEME, true);

const TONE_ACCENTS = { on: COLORS.textAccent, alert: COLORS.error, alarm: COLORS.error };

export function getSheetColors({ tone, accent }, isStale = false) {
    const sheetAccent = tone === 'on' ? (accent ?? TONE_ACCENTS.on) : (TONE_ACCENTS[tone] ?? accent);
    return getTileColors(isStale ? STALE_PALETTE : CURRENT_PALETTE, 'off', undefined, sheetAccent);
}
