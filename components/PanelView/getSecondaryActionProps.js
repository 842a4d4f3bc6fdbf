/** Returns the props that offer a long press to screen reader and switch control users. */
export function getSecondaryActionProps(label, onAction) {
    return { accessibilityActions: [{ name: 'longpress', label }], onAccessibilityAction: onAction };
}
