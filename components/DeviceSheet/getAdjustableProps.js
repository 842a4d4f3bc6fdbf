/** Returns the props that let a screen reader adjust a slider. `onStep` receives 1 or -1. */
export function getAdjustableProps(onStep) {
    return {
        accessible: true,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}
