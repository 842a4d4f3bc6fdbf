/** In a browser, the alternative to a long press is a right click, the Menu key or Shift+F10. */
export function getSecondaryActionProps(_label, onAction) {
    return {
        onContextMenu(event) {
            event.preventDefault();
            onAction();
        },
    };
}
