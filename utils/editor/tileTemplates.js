import pick from 'lodash/pick';

/* A template is a tile without an id or a position: what the add sheet lists. */

const KEY_FIELDS = [
    'deviceId',
    'component',
    'capability',
    'attribute',
    'sceneId',
    'mediaId',
    'targetPanelId',
];
const TARGET_FIELDS = [...KEY_FIELDS, 'controlType', 'commands', 'targetPanelName'];

const DEFAULT_SIZES = {
    thermostat: { w: 2, h: 2 },
    airConditioner: { w: 2, h: 2 },
    media: { w: 2, h: 2 },
    clock: { w: 2, h: 1 },
};

export function createTemplate(kind, target = {}) {
    return { kind, iconId: '', w: 1, h: 1, ...DEFAULT_SIZES[target.controlType ?? kind], ...target };
}

/** Whether two tiles or templates show the same thing. */
export function hasSameTarget(a, b) {
    return a.kind === b.kind && KEY_FIELDS.every((field) => a[field] === b[field]);
}

/** Returns the fields that point an existing tile at what `template` shows. */
export function getTarget(template) {
    return pick(template, TARGET_FIELDS);
}
