import { date, mixed, number, object, string } from 'yup';
import { HUB_MODES } from '../../test/fakes/hubClient';
import { DEMO_LOCATION } from '../demo/location';

const health = string().uppercase().oneOf(['ONLINE', 'OFFLINE', 'UNHEALTHY']);

export const eventSchema = object({
    deviceId: string().required(),
    component: string(),
    capability: string().required(),
    attribute: string().required(),
    value: mixed().nullable().defined(),
    unit: string(),
    eventTime: date(),
});

export const hubModeSchema = object({ mode: string().required().oneOf(HUB_MODES), locationId: string() });

export const clockSchema = object({ advanceSec: number().required().integer().min(0) });

export const deviceCreateSchema = object({
    locationId: string().default(DEMO_LOCATION.locationId),
    label: string().required(),
    roomName: string(),
    category: string().default('Switch'),
    components: mixed((value) => typeof value === 'object').default({ main: { switch: { switch: 'off' } } }),
    health,
});

export const deviceUpdateSchema = object({ label: string().min(1), health });
