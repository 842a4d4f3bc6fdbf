import * as Haptics from 'expo-haptics';

const EFFECTS = {
    light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    selection: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {keyof typeof EFFECTS} effectName */
export function triggerHaptic(effectName) {
    EFFECTS[effectName]();
}
