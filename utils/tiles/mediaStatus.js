import { isLiveSource, isStaticSource } from '../media/mediaSource';
import { formatAge } from '../text';

const MINUTE_MS = 60_000;

/** `shortText` replaces the title and the hint on a small tile. */
const NOTICES = {
    loading: { title: 'Loading…' },
    waiting: { title: 'Waiting for connection', shortText: 'Waiting…' },
    private: { iconId: 'eye-off', title: 'Private', hint: "The owner hasn't shared this picture." },
    unreachable: {
        iconId: 'image-off',
        title: "Can't reach this picture",
        shortText: "Can't reach",
        hint: 'Trying again. A home camera works only on the home network.',
    },
    photoUnavailable: {
        iconId: 'image-off',
        title: "Can't load this photo",
        shortText: "Can't load",
        hint: 'Trying again.',
    },
    notImage: {
        iconId: 'image-off',
        title: 'Not a picture',
        hint: 'This address sends something other than JPG, PNG, GIF or MJPG.',
    },
    wrongPassword: {
        iconId: 'key-remove',
        title: 'Wrong password',
        hint: "Check the user name and password in this tile's address.",
    },
    passwordInBrowser: {
        iconId: 'web-cancel',
        title: 'Blocked by the browser',
        shortText: 'Use the app',
        hint: "Browsers can't send a camera's password. The Tilelight app can.",
    },
    mixedContent: {
        iconId: 'web-cancel',
        title: 'Blocked by the browser',
        shortText: 'Use the app',
        hint: "Browsers don't show HTTP cameras on a secure page. The Tilelight app does.",
    },
};

function getNoticeName(source, failure) {
    if (!source) return 'loading';
    if (source.isUrlOmitted) return 'waiting';
    if (!source.url && !source.uploadedAssetId) return 'private';
    if (!failure) return 'loading';
    return source.uploadedAssetId ? 'photoUnavailable' : failure.reason;
}

/** Returns what to show in place of a picture. */
export function getMediaNotice(source, failure) {
    return NOTICES[getNoticeName(source, failure)];
}

/** Returns `{text, shortText, tone}` for the badge on `frame`, or null for a picture that never changes. */
export function getMediaBadge(source, { frame, failure, isCurrent }, nowMs) {
    if (isStaticSource(source)) return null;
    if (isCurrent && isLiveSource(source)) return { text: 'LIVE', shortText: 'LIVE', tone: 'live' };
    if (!failure) {
        const age = formatAge(frame.receivedAtMs, nowMs);
        return { text: age, shortText: age.replace(/^just | ago$/, ''), tone: 'neutral' };
    }
    const latestMs = Math.max(nowMs, failure.failedAtMs);
    const ageMs = latestMs - frame.receivedAtMs;
    const age =
        ageMs < MINUTE_MS ? `${Math.round(ageMs / 1000)} s ago` : formatAge(frame.receivedAtMs, latestMs);
    const cause = failure.reason === 'wrongPassword' ? NOTICES.wrongPassword.title : 'Offline';
    return { text: `${cause} · ${age}`, shortText: age.replace(' ago', ''), tone: 'warning' };
}
