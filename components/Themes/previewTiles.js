function createPreviewTile({ label, category, controlType, position, states }) {
    const lastStatus = states.map((state) => ({ component: 'main', ...state }));
    const [{ component, capability, attribute }] = lastStatus;
    return {
        tile: {
            kind: 'device',
            deviceId: label,
            controlType,
            component,
            capability,
            attribute,
            commands: [],
            w: 1,
            h: 1,
            ...position,
        },
        device: { label, category, health: 'online', components: [], lastStatus },
    };
}

const createSwitchState = (value) => ({ capability: 'switch', attribute: 'switch', value });

/** Fixed examples, because the user's own devices may have none that is on or in an alert state. */
const EXAMPLES = [
    {
        label: 'Pendants',
        category: 'Light',
        controlType: 'light',
        position: { x: 0, y: 0, w: 2 },
        states: [createSwitchState('on'), { capability: 'switchLevel', attribute: 'level', value: 72 }],
    },
    {
        label: 'Lamp',
        category: 'Light',
        controlType: 'light',
        position: { x: 2, y: 0 },
        states: [createSwitchState('off')],
    },
    {
        label: 'Front door',
        category: 'SmartLock',
        controlType: 'lock',
        position: { x: 0, y: 1 },
        states: [{ capability: 'lock', attribute: 'lock', value: 'locked' }],
    },
    {
        label: 'Garage',
        category: 'GarageDoor',
        controlType: 'door',
        position: { x: 1, y: 1 },
        states: [{ capability: 'doorControl', attribute: 'door', value: 'open' }],
    },
    {
        label: 'Living room',
        category: 'TempSensor',
        controlType: 'reading',
        position: { x: 2, y: 1 },
        states: [{ capability: 'temperatureMeasurement', attribute: 'temperature', value: 20.4, unit: 'C' }],
    },
].map(createPreviewTile);

/** The GridPreview props of the Theme Editor. */
export const PREVIEW_PROPS = {
    layoutWidth: 350,
    panel: { columns: 3, tileSizePx: 110, spacerPx: 10, tiles: EXAMPLES.map(({ tile }) => tile) },
    devicesById: Object.fromEntries(EXAMPLES.map(({ device }) => [device.label, device])),
};
