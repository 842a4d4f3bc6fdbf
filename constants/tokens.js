export const COLORS = {
    page: '#09091A',
    card: '#13132A',
    sheet: '#0F1028',
    dialog: '#191930',
    sidebar: '#101020',
    border: 'rgba(255, 255, 255, 0.08)',
    borderStrong: 'rgba(255, 255, 255, 0.2)',
    fill: 'rgba(255, 255, 255, 0.07)',
    fillStrong: 'rgba(255, 255, 255, 0.12)',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    text: '#EDEDF5',
    textSecondary: '#9199BA',
    textAccent: '#C9A8F0',
    error: '#FF8794',
    errorSoft: 'rgba(255, 92, 108, 0.12)',
    accent: '#8947CA',
    accentSoft: 'rgba(137, 71, 202, 0.25)',
    accentFaint: 'rgba(137, 71, 202, 0.16)',
    glow: '#7B3FD0',
    selection: '#44C8CA',
    white: '#FFFFFF',
    black: '#000000',
    ink: '#0B0B1C',
    transparent: 'transparent',
};

export const STATUS_COLORS = {
    lightOn: '#FFD54F',
    success: '#3DDC97',
    heat: '#FF8A5B',
    cool: '#44C8CA',
    water: '#6DB6FF',
    warning: '#FFA726',
};

export const TONE_COLORS = {
    neutral: COLORS.textSecondary,
    accent: COLORS.textAccent,
    success: STATUS_COLORS.success,
    warning: STATUS_COLORS.warning,
    error: COLORS.error,
    info: STATUS_COLORS.water,
};

export const GRADIENTS = {
    button: ['#602FBE', '#8947CA'],
    disc: ['#602FBE', '#7B2FBE'],
    hero: ['#7B2FBE', '#3981B9', '#44C8CA'],
    pageFade: ['rgba(9, 9, 26, 0)', 'rgba(9, 9, 26, 0.85)', COLORS.page],
    media: ['#43307A', '#DC8D70'],
};

export const SHADOWS = {
    floating: '0 8px 18px rgba(0, 0, 0, 0.45)',
    glow: '0 0 22px rgba(123, 47, 190, 0.65)',
};

export const FONTS = {
    regular: 'BricolageGrotesque_400Regular',
    semiBold: 'BricolageGrotesque_600SemiBold',
    bold: 'BricolageGrotesque_700Bold',
};

export const RADII = { control: 12, row: 14, card: 20, sheet: 28, capsule: 999 };

export const SPACING = { gap: 10, gutter: 20 };

export const MAX_WIDTHS_PX = { dialog: 360, form: 420, sheet: 480, page: 680, widePage: 1280 };

export const DURATIONS_MS = { short: 150, medium: 220, long: 300 };

export const TOUCH_TARGET_PX = 44;

export const TAB_BAR_CLEARANCE_PX = 108;

export const SIDEBAR_WIDTH_PX = 92;

/** The palette of a panel whose snapshot has not loaded. Equal to the server's default theme. */
export const DEFAULT_THEME = {
    background: '#09091A',
    tileOn: '#7B3FD0',
    tileOff: '#13132A',
    alert: '#FF5C6C',
    text: '#EDEDF5',
};
