// An icon is one id, or `[closedIconId, openIconId]`. The first matching label pattern wins.
const LIGHT_ICONS = [
    [/floor lamp/i, 'floor-lamp'],
    [/\bdesk\b.*(lamp|light)/i, 'desk-lamp'],
    [/night ?light/i, 'lightbulb-night'],
    [/\blamps?\b/i, 'lamp'],
    [/chandelier/i, 'chandelier'],
    [/pendant|ceiling light/i, 'ceiling-light'],
    [/sconce/i, 'wall-sconce'],
    [/(light|led) ?strip|\bglow\b|cabinet/i, 'led-strip-variant'],
    [/\b(string|fairy|christmas)\b/i, 'string-lights'],
    [/\bspot(light)?s?\b/i, 'track-light'],
    [/(porch|patio|outdoor)( lights?)?$/i, 'coach-lamp'],
    [/\b(lights?|bulb)\b/i, 'lightbulb'],
];

const APPLIANCE_ICONS = [
    [/coffee|espresso/i, 'coffee-maker'],
    [/kettle/i, 'kettle'],
    [/ceiling fan/i, 'ceiling-fan'],
    [/\bfan\b/i, 'fan'],
    [/water heater|boiler/i, 'water-boiler'],
    [/\b(heater|radiator)\b/i, 'radiator'],
    [/humidifier/i, 'air-humidifier'],
    [/sprinkler|irrigation/i, 'sprinkler-variant'],
    [/doorbell/i, 'doorbell-video'],
    [/\btv\b/i, 'television'],
];

const OPENING_ICONS = [
    [/garage( ?door)?$/i, ['garage', 'garage-open']],
    [/\bgate\b/i, ['gate', 'gate-open']],
    [/window|skylight/i, ['window-closed-variant', 'window-open-variant']],
    [/fridge|freezer|refrigerator/i, ['fridge', 'fridge-alert']],
    [/mailbox/i, ['mailbox', 'mailbox-open']],
];

const SCENE_ICONS = [
    [/movie|film|cinema|\btv\b/i, 'movie-open'],
    [/night|sleep|bed/i, 'weather-night'],
    [/morning|wake/i, 'weather-sunset-up'],
    [/away|leav|bye/i, 'home-export-outline'],
    [/home|back|arriv/i, 'home-account'],
    [/dinner|dining|cook/i, 'silverware-fork-knife'],
    [/party/i, 'party-popper'],
];

const PANEL_ICONS = [
    [/stairs/i, 'stairs'],
    [/bed/i, 'bed'],
    [/living|lounge/i, 'sofa'],
    [/security/i, 'shield-home'],
    [/garden|yard|outside/i, 'tree'],
];

const CATEGORY_ICONS = {
    AirConditioner: 'air-conditioner',
    AirPurifier: 'air-purifier',
    AirQualityDetector: 'air-filter',
    BluetoothTracker: 'tag',
    Camera: 'cctv',
    Car: 'car',
    ClothingCareMachine: 'hanger',
    Cooktop: 'stove',
    CurbPowerMeter: 'meter-electric',
    Dishwasher: 'dishwasher',
    Dryer: 'tumble-dryer',
    Elevator: 'elevator',
    Fan: 'fan',
    GasMeter: 'meter-gas',
    Hub: 'router-wireless',
    KitchenHood: 'fan',
    Light: 'lightbulb',
    Microwave: 'microwave',
    NetworkAudio: 'speaker',
    Oven: 'stove',
    Refrigerator: 'fridge',
    RemoteController: 'remote',
    RobotCleaner: 'robot-vacuum',
    Siren: 'alarm-light',
    SmartPlug: 'power-socket-us',
    Speaker: 'speaker',
    Television: 'television',
    Thermostat: 'thermostat',
    Washer: 'washing-machine',
};

function matchIcon(icons, text = '') {
    return icons.find(([pattern]) => pattern.test(text))?.[1];
}

export function getDeviceIcon({ label, category }, fallbackIconId) {
    return (
        matchIcon(LIGHT_ICONS, label) ??
        matchIcon(APPLIANCE_ICONS, label) ??
        CATEGORY_ICONS[category] ??
        fallbackIconId
    );
}

export function getLightIcon({ label }) {
    return matchIcon(LIGHT_ICONS, label) ?? 'lightbulb';
}

export function isLightingDevice({ label, category }) {
    return category === 'Light' || matchIcon(LIGHT_ICONS, label) !== undefined;
}

export function getOpeningIcon({ label, category }, isOpen) {
    const icons = matchIcon(OPENING_ICONS, label) ?? matchIcon(OPENING_ICONS, category);
    return (icons ?? ['door-closed', 'door-open'])[Number(isOpen)];
}

export function getSceneIcon(name) {
    return matchIcon(SCENE_ICONS, name) ?? 'creation';
}

export function getPanelIcon(name) {
    return matchIcon(PANEL_ICONS, name) ?? 'view-dashboard';
}
