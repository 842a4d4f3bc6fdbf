import { colord } from 'colord';

/** Returns the translucent fill and border of a status surface whose text is `color`. */
export function getTintStyle(color) {
    return {
        backgroundColor: colord(color).alpha(0.08).toRgbString(),
        borderColor: colord(color).alpha(0.3).toRgbString(),
        borderWidth: 1,
    };
}
