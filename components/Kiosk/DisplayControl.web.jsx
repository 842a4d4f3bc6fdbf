import { useEffect } from 'react';
import { recordActivity } from '../../stores/kioskStore';

const ACTIVITY_EVENT_NAMES = ['pointerdown', 'keydown', 'wheel'];

/** Returns a function that removes the listeners. Pressables stop propagation, hence the capture phase. */
function addDocumentListeners(eventNames, listener) {
    const options = { capture: true, passive: true };
    eventNames.forEach((name) => document.addEventListener(name, listener, options));
    return () => eventNames.forEach((name) => document.removeEventListener(name, listener, options));
}

// Browsers may lack or refuse full screen and wake locks. Kiosk mode works without either.
function requestFullscreen() {
    if (document.fullscreenElement || navigator.userActivation?.isActive === false) return;
    Promise.allSettled([document.documentElement.requestFullscreen?.({ navigationUI: 'hide' })]);
}

/** Full screen needs a user gesture, so after a reload the next tap restores it. */
function holdFullscreen() {
    let timeoutId;
    requestFullscreen();
    // The timeout lets a tap on the exit button cancel the request.
    const removeListeners = addDocumentListeners(['click'], () => {
        timeoutId = setTimeout(requestFullscreen);
    });
    return () => {
        removeListeners();
        clearTimeout(timeoutId);
        if (document.fullscreenElement) document.exitFullscreen();
    };
}

async function renewWakeLock(wakeLock) {
    if (wakeLock?.released === false || document.hidden) return wakeLock;
    return navigator.wakeLock?.request('screen').catch(() => null);
}

/** A browser releases the lock of a hidden page, and Safari can refuse one until the user taps. */
function holdWakeLock() {
    let request = renewWakeLock();
    const removeListeners = addDocumentListeners(['visibilitychange', 'click'], () => {
        request = request.then(renewWakeLock);
    });
    return () => {
        removeListeners();
        request.then((wakeLock) => wakeLock?.release());
    };
}

/** Applies kiosk mode to the page while mounted. A page cannot change the brightness. */
export default function DisplayControl({ hideSystemBars, keepAwake }) {
    useEffect(() => addDocumentListeners(ACTIVITY_EVENT_NAMES, recordActivity), []);
    useEffect(() => (hideSystemBars ? holdFullscreen() : undefined), [hideSystemBars]);
    useEffect(() => (keepAwake ? holdWakeLock() : undefined), [keepAwake]);
    return null;
}
