import uniqBy from 'lodash/uniqBy';
import { describeTile } from './describeTile';

const cachedEntriesByTile = new WeakMap();

/** The summary is recomputed on every event, so only tiles whose device changed are described again. */
function getEntry(tile, device) {
    if (cachedEntriesByTile.get(tile)?.device !== device) {
        const attributeKey = `${tile.deviceId} ${tile.component} ${tile.attribute}`;
        cachedEntriesByTile.set(tile, { device, attributeKey, description: describeTile(tile, { device }) });
    }
    return cachedEntriesByTile.get(tile);
}

function formatAlert({ label, text }) {
    return /^(Open|Unlocked|Jammed)$/.test(text) ? `${label} ${text.toLowerCase()}` : `${label}: ${text}`;
}

/** Returns the most urgent alert and the counts. An attribute that several tiles show counts once. */
export function summarizePanel({ tiles, devicesById }) {
    const entries = tiles
        .filter((tile) => devicesById[tile.deviceId])
        .map((tile) => getEntry(tile, devicesById[tile.deviceId]));
    const selectEntries = (isMatch) =>
        uniqBy(
            entries.filter(({ description }) => isMatch(description)),
            'attributeKey',
        );
    const alerts = ['alarm', 'alert'].flatMap((alertTone) => selectEntries(({ tone }) => tone === alertTone));
    return {
        firstAlertText: alerts[0] && formatAlert(alerts[0].description),
        alertCount: alerts.length,
        lightOnCount: selectEntries(({ isLight, isOn }) => isLight && isOn).length,
    };
}
