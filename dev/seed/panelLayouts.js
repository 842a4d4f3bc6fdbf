export const DEMO_PIN = '1234';

const clock = { kind: 'clock', w: 2 };
const drivewayCamera = { media: { url: '/camera/driveway/stream.mjpg' }, label: 'Driveway' };
const frontDoor = { device: 'Front door', pin: DEMO_PIN };
const garageDoor = { device: 'Garage door', label: 'Garage' };
const porchLight = { device: 'Porch light', label: 'Porch', iconId: 'coach-lamp' };
const hallwayMotion = { device: 'Hallway motion', label: 'Hallway' };
const smokeAlarm = { device: 'Smoke alarm', label: 'Smoke' };
const leakSensor = { device: 'Leak sensor', label: 'Basement' };
const doorBattery = { device: 'Front door', attribute: 'battery', label: 'Door battery' };
const nurseryTemperature = { device: 'Nursery sensor', attribute: 'temperature', label: 'Nursery' };
const nurseryHumidity = { device: 'Nursery sensor', attribute: 'humidity', label: 'Humidity' };
const outsideTemperature = { device: 'Weather station', attribute: 'temperature', label: 'Outside' };
const bedsideLamp = { device: 'Bedside lamp', iconId: 'lamp', w: 2 };
const towelWarmer = { device: 'Towel warmer', iconId: 'radiator' };
const goodNight = { scene: 'Good night', iconId: 'weather-night' };
const goodMorning = { scene: 'Good morning', iconId: 'weather-sunset-up' };

/**
 * Tiles are in the format of createTile, plus `link` (a panel name); a media URL is relative to the fakes' origin.
 * Each tile takes the first free position, so the order sets the layout. A blank line starts a grid row.
 */
export const PANEL_LAYOUTS = [
    {
        settings: { name: 'Downstairs', columns: 8, tileSizePx: 140, spacerPx: 10 },
        themeName: 'Twilight',
        tiles: [
            clock,
            { device: 'Kitchen pendants', iconId: 'ceiling-light', w: 2 },
            { device: 'Floor lamp', iconId: 'floor-lamp' },
            { ...drivewayCamera, w: 3, h: 2 },

            { device: 'Thermostat', w: 2, h: 2 },
            porchLight,
            { device: 'TV glow', iconId: 'led-strip-variant' },
            { device: 'Ceiling fan', iconId: 'ceiling-fan' },

            nurseryTemperature,
            nurseryHumidity,
            { device: 'Bay window' },
            frontDoor,
            garageDoor,
            { device: 'Patio door' },

            { device: 'Home power', attribute: 'power', w: 2 },
            { device: 'Coffee maker', label: 'Coffee', iconId: 'coffee-maker' },
            { device: 'Shed heater' },
            doorBattery,
            hallwayMotion,
            smokeAlarm,
            leakSensor,

            { scene: 'Movie time', iconId: 'movie-open' },
            goodNight,
            { device: 'Kitchen speaker', w: 2 },
            { device: 'Garden water' },
            { device: 'Blue key fob' },
            { link: 'Upstairs', iconId: 'stairs', w: 2 },
        ],
    },
    {
        settings: { name: 'Upstairs', columns: 6, tileSizePx: 170, spacerPx: 12 },
        themeName: 'Harbor',
        tiles: [
            { device: 'Upstairs thermostat', label: 'Thermostat', w: 2, h: 2 },
            { device: 'Landing light', iconId: 'ceiling-light', w: 2 },
            bedsideLamp,

            { device: 'Air conditioner' },
            { device: 'Bedroom blind' },
            { device: 'Bedroom window', iconId: 'window-closed-variant' },
            towelWarmer,

            { ...nurseryTemperature, w: 2 },
            nurseryHumidity,
            { device: 'Night light', iconId: 'lightbulb-night' },
            { device: 'Nursery camera' },
            { device: 'Guest blind' },

            goodMorning,
            goodNight,
            { device: 'Bedroom speaker', w: 2 },
            { link: 'Downstairs', iconId: 'stairs-down', w: 2 },
        ],
    },
    {
        settings: { name: 'Bedside', columns: 2, tileSizePx: 160, spacerPx: 12, fontScale: 1.1 },
        themeName: 'Ember',
        tiles: [clock, bedsideLamp, goodNight, goodMorning, nurseryTemperature, frontDoor],
    },
    {
        settings: { name: 'Guests', columns: 4, tileSizePx: 180, spacerPx: 14, fontScale: 1.1 },
        themeName: 'Linen',
        tiles: [
            clock,
            { device: 'Guest lamp', label: 'Your lamp', iconId: 'lamp', w: 2 },

            { device: 'Guest blind', label: 'Your blind' },
            towelWarmer,
            { ...outsideTemperature, w: 2 },

            { device: 'Kitchen speaker', label: 'Music', w: 2 },
            { device: 'Floor lamp', label: 'Living room', iconId: 'floor-lamp' },
            porchLight,
        ],
    },
    {
        settings: { name: 'Security', columns: 8, tileSizePx: 140, spacerPx: 10 },
        themeName: 'Forest',
        tiles: [
            { ...drivewayCamera, w: 4, h: 2 },
            // The query value makes this source private to the owner.
            {
                media: { url: '/camera/porch/snapshot.jpg?token=demo', refreshSec: 5 },
                label: 'Front porch',
                w: 2,
                h: 2,
            },
            { media: { url: '/radar.gif', refreshSec: 300 }, label: 'Rain radar', w: 2, h: 2 },

            { ...frontDoor, w: 2 },
            { ...garageDoor, w: 2 },
            { device: 'Side door' },
            { device: 'Driveway gate', label: 'Gate', iconId: 'gate' },
            { device: 'Patio door' },
            { device: 'Bedroom window', label: 'Bedroom', iconId: 'window-closed-variant' },

            hallwayMotion,
            { device: 'Driveway motion', label: 'Front yard' },
            { device: 'Nursery camera' },
            smokeAlarm,
            { device: 'CO alarm' },
            leakSensor,
            porchLight,
            { device: 'Garden relay', component: 'relay1', label: 'Path lights', iconId: 'outdoor-lamp' },

            { scene: 'Lock up', iconId: 'shield-lock', w: 2 },
            { device: 'Blue key fob' },
            { device: 'Red key fob' },
            doorBattery,
            { device: 'Red key fob', attribute: 'battery', label: 'Red fob battery' },
            { link: 'Downstairs', iconId: 'sofa', w: 2 },
        ],
    },
];
