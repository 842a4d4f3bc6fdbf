import { THEME_ACCENT } from '../palette';
import { getAttributeName } from './attributes';
import { getPanelIcon, getSceneIcon } from './defaultIcons';
import { DESCRIPTORS } from './descriptors';
import { createCommand, getAttributeState, getComponentValues } from './deviceStates';

/**
 * @typedef {object} TileDescription
 * @property {string} label
 * @property {string} text The state in a word or two.
 * @property {string} [detail] Follows `text` where there is room.
 * @property {string} stateText `text` and `detail` together.
 * @property {string} iconId
 * @property {'off' | 'on' | 'alert' | 'alarm'} tone
 * @property {string} [accent] Color of the icon.
 * @property {string} [badgeIconId] Icon in the top corner.
 * @property {string} [since] Start time of a state whose duration matters.
 * @property {number} [level] Fill of the level bar, from 0 to 1.
 * @property {{value: string, unit: string}} [reading] A number, drawn large.
 * @property {object} [dial] See `describeClimate`.
 * @property {boolean} [isOn] Defined on tiles that act as a switch.
 * @property {boolean} [isLight]
 * @property {boolean} [isUnavailable] The device, scene or linked panel cannot be used.
 * @property {{capability: string, command: string, arguments: Array}} [tapCommand]
 */

const MISSING_DEVICE = { label: 'Device', health: 'removed', components: [], lastStatus: [] };

const UNAVAILABLE_HEALTH = {
    offline: { text: 'Offline', badgeIconId: 'cloud-off-outline' },
    removed: { text: 'Removed', badgeIconId: 'link-variant-off' },
};

function lowercaseWord(word) {
    return /^[A-Z][a-z]/.test(word) ? word.toLowerCase() : word;
}

/** A temperature is recognizable from its unit. Any other reading has its attribute's name appended. */
function getDefaultLabel(tile, device) {
    const componentLabel = device.components.find(({ id }) => id === tile.component)?.label;
    const needsAttributeName = tile.controlType === 'reading' && tile.attribute !== 'temperature';
    const labelWords = device.label.toLowerCase().split(' ');
    const addedWords = [componentLabel, needsAttributeName && getAttributeName(tile.attribute)]
        .flatMap((suffix) => (suffix ? lowercaseWord(suffix).split(' ') : []))
        .filter((word) => /\d/.test(word) || !labelWords.includes(word.toLowerCase()));
    return [device.label, ...addedWords].join(' ');
}

/** Describes the last reported state of `device`, whatever its health. */
export function describeDeviceState(tile, device) {
    const describeState = DESCRIPTORS[tile.controlType] ?? DESCRIPTORS.health;
    return describeState({
        tile,
        device,
        state: getAttributeState(device, tile),
        values: getComponentValues(device, tile.component),
    });
}

function describeDeviceTile(tile, { device = MISSING_DEVICE }) {
    const label = getDefaultLabel(tile, device);
    const { tapCommandName, tapArguments = [], ...description } = describeDeviceState(tile, device);
    const unavailability = UNAVAILABLE_HEALTH[device.health];
    if (unavailability) {
        return {
            label,
            iconId: description.iconId,
            since: device.healthChangedAt,
            isUnavailable: true,
            ...unavailability,
        };
    }
    const hasDuration = ['alert', 'alarm'].includes(description.tone) && !description.reading;
    return {
        ...description,
        label,
        badgeIconId: tile.isDelayed ? 'history' : undefined,
        since: hasDuration ? getAttributeState(device, tile).updatedAt : undefined,
        tapCommand: createCommand(tile, tapCommandName, ...tapArguments),
    };
}

function describeSceneTile(_tile, { scene = { name: 'Scene', isRemoved: true } }) {
    const description = { label: scene.name, iconId: getSceneIcon(scene.name) };
    return scene.isRemoved
        ? { ...description, ...UNAVAILABLE_HEALTH.removed, isUnavailable: true }
        : { ...description, text: 'Scene', accent: THEME_ACCENT };
}

function describePanelLinkTile({ targetPanelId, targetPanelName = 'Panel' }) {
    const description = { label: targetPanelName, iconId: getPanelIcon(targetPanelName) };
    return targetPanelId
        ? { ...description, text: 'Open panel', accent: THEME_ACCENT, badgeIconId: 'arrow-top-right' }
        : { ...description, text: 'Not available', badgeIconId: 'link-variant-off', isUnavailable: true };
}

const KIND_DESCRIPTORS = {
    device: describeDeviceTile,
    scene: describeSceneTile,
    panelLink: describePanelLinkTile,
    clock: () => ({ label: 'Clock', iconId: 'clock-outline' }),
    spacer: () => ({ label: 'Spacer', iconId: 'square-rounded-outline' }),
    media: () => ({ label: 'Media', iconId: 'image' }),
};

export function joinStateText(...parts) {
    return parts.filter(Boolean).join(' · ');
}

/** @returns {TileDescription} */
export function describeTile(tile, sources = {}) {
    const description = { text: '', tone: 'off', ...KIND_DESCRIPTORS[tile.kind](tile, sources) };
    return {
        ...description,
        label: tile.label || description.label,
        iconId: tile.iconId || description.iconId,
        badgeIconId: description.badgeIconId ?? (tile.pinLength ? 'dialpad' : undefined),
        stateText: joinStateText(description.text, description.detail),
    };
}

export function describeTileOption(device, option = device.tileOptions[0]) {
    return describeTile({ kind: 'device', ...option }, { device });
}
