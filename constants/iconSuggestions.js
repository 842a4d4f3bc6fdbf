const CLIMATE_ICON_IDS = ['thermostat', 'radiator', 'air-conditioner', 'heat-pump', 'fire', 'snowflake'];
const POWER_ICON_IDS = [
    'flash',
    'lightning-bolt',
    'meter-electric',
    'solar-power',
    'ev-station',
    'power-plug',
];

/** Material Design Icons names, by a tile's attribute, control type or kind. */
export const ICON_SUGGESTIONS = {
    light: [
        'lightbulb',
        'ceiling-light',
        'chandelier',
        'track-light',
        'lamp',
        'floor-lamp',
        'led-strip-variant',
    ],
    switch: ['power-plug', 'lightbulb', 'lamp', 'coffee-maker', 'television', 'fan', 'string-lights'],
    thermostat: CLIMATE_ICON_IDS,
    airConditioner: CLIMATE_ICON_IDS,
    lock: ['lock', 'lock-smart', 'door-closed-lock', 'key-variant', 'shield-lock', 'safe'],
    door: ['garage', 'garage-variant', 'gate', 'boom-gate', 'door', 'car'],
    shade: ['blinds', 'blinds-horizontal', 'roller-shade', 'curtains', 'window-shutter', 'awning'],
    fan: ['fan', 'ceiling-fan', 'air-purifier', 'air-filter', 'weather-windy', 'hvac'],
    valve: ['valve', 'pipe-valve', 'water-pump', 'sprinkler-variant', 'faucet', 'pool'],
    speaker: ['speaker', 'soundbar', 'music', 'radio', 'television', 'headphones'],
    camera: ['cctv', 'doorbell-video', 'webcam', 'camera', 'video', 'baby-face-outline'],
    contact: ['door', 'door-sliding', 'window-closed-variant', 'gate', 'mailbox', 'fridge'],
    motion: ['motion-sensor', 'walk', 'run', 'stairs', 'paw', 'radar'],
    temperature: [
        'thermometer',
        'home-thermometer',
        'sun-thermometer',
        'pool-thermometer',
        'fridge',
        'cradle',
    ],
    humidity: ['water-percent', 'air-humidifier', 'shower', 'flower', 'weather-rainy', 'water'],
    water: ['water', 'pipe-leak', 'home-flood', 'washing-machine', 'water-boiler', 'bathtub'],
    smoke: ['smoke-detector', 'smoke-detector-variant', 'fire', 'smoke', 'alarm-light', 'molecule-co'],
    battery: [
        'battery',
        'battery-charging',
        'battery-heart-variant',
        'home-battery',
        'car-battery',
        'remote',
    ],
    power: POWER_ICON_IDS,
    energy: POWER_ICON_IDS,
    scene: [
        'weather-sunset-up',
        'weather-night',
        'movie-open',
        'party-popper',
        'silverware-fork-knife',
        'exit-run',
    ],
};

export const GENERAL_ICON_IDS = ['home', 'sofa', 'bed', 'stove', 'stairs', 'tree', 'shield-home'];
