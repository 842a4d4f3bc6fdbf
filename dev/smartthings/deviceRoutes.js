import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import omit from 'lodash/omit';
import { assertLocationAccess, requireScope } from './authorization';
import { ProtocolError } from './errors';
import { sendPage } from './paging';

const MAX_COMMAND_COUNT = 10;

function serializeDevice(device, { includeStatus, includeHealth }) {
    const description = omit(device, 'status', 'healthState', 'isImported');
    if (includeHealth === 'true') description.healthState = device.healthState;
    if (includeStatus === 'true') {
        description.components = device.components?.map((component) => ({
            ...component,
            capabilities: component.capabilities.map((capability) => ({
                ...capability,
                status: device.status[component.id]?.[capability.id] ?? {},
            })),
        }));
    }
    return description;
}

export function createDeviceRouter({ hub, limitRate }) {
    const router = Router().use(requireScope('r:devices:*'));

    const createReadHandler = (serialize) => async (request, response) => {
        await hub.enforceMode(response.locals.install.locationId);
        response.json(serialize(response.locals.device, request.query));
    };

    async function executeCommands(request, response) {
        const commands = request.body?.commands;
        if (!Array.isArray(commands) || commands.length === 0 || commands.length > MAX_COMMAND_COUNT) {
            throw new ProtocolError(422, `commands must hold 1 to ${MAX_COMMAND_COUNT} items`);
        }
        await Promise.all(commands.map((command) => hub.sendCommand(request.params.deviceId, command)));
        response.json({ results: commands.map(() => ({ id: randomUUID(), status: 'ACCEPTED' })) });
    }

    router.param('deviceId', (request, response, next, deviceId) => {
        response.locals.device = hub.getDevice(deviceId);
        assertLocationAccess(response.locals.install, response.locals.device.locationId);
        next();
    });

    router.get('/', async (request, response) => {
        const { install } = response.locals;
        assertLocationAccess(install, request.query.locationId ?? install.locationId);
        const devices = await hub.listDevices(install.locationId);
        const items = devices.map((device) => serializeDevice(device, request.query));
        sendPage(request, response, items);
    });

    const sendStatus = createReadHandler(({ status }) => ({ components: status }));
    const sendHealth = createReadHandler(({ deviceId, healthState }) => ({ deviceId, ...healthState }));

    router.get('/:deviceId', createReadHandler(serializeDevice));
    router.get('/:deviceId/status', limitRate('deviceStatus'), sendStatus);
    router.get('/:deviceId/health', sendHealth);
    router.post(
        '/:deviceId/commands',
        requireScope('x:devices:*'),
        limitRate('deviceCommand'),
        executeCommands,
    );

    return router;
}
