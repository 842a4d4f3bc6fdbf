import { describeTile } from './describeTile';

const cachedEntriesByTile = new WeakMap();

/** The summary is recomputed on every event, so only tiles whose device changed are described again. */
function getDescription(tile, device) {
    if (cachedEntriesByTile.get(tile)?.device !== device) {
        cachedEntriesByTile.set(tile, { device, description: describeTile(tile, { device }) });
    }
    return cachedEntriesByTile.get(tile).description;
}

function formatAlert({ label, text }) {
    return /^(Open|Unlocked|Jammed)$/.test(text) ? `${label} ${text.toLowerCase()}` : `${label}: ${text}`;
}

/** Returns the most urgent alert and the counts. An attribute that several tiles show counts once. */
export function summarizePanel({ tiles, devicesById }) {
    const entries = tiles
        .filter((tile) => devicesById[tile.deviceId])
        .map((tile) => [
            `${tile.deviceId} ${tile.component} ${tile.attribute}`,
            getDescription(tile, devicesById[tile.deviceId]),
        ]);
    const descriptions = [...new Map(entries).values()];
    const alerts = ['alarm', 'alert'].flatMap((tone) =>
        descriptions.filter((description) => description.tone === tone),
    );
    return {
        firstAlertText: alerts[0] && formatAlert(alerts[0]),
        alertCount: alerts.length,
        lightOnCount: descriptions.filter(({ isLight, isOn }) => isLight && isOn).length,
    };
}
