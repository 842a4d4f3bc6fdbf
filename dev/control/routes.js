import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { ValidationError } from 'yup';
import { HUB_MODES, HubError } from '../../test/fakes/hubClient';
import { buildDevice } from '../demo/location';
import { clockSchema, deviceCreateSchema, deviceUpdateSchema, eventSchema, hubModeSchema } from './schemas';

function sendControlError(error, request, response, next) {
    if (error instanceof ValidationError) return response.status(400).json({ message: error.message });
    if (error instanceof HubError) return response.status(404).json({ message: error.message });
    next(error);
}

/** The /dev routes, through which developers and tests inspect and drive the fakes. */
export function createControlRouter({ hub, simulator, mailbox, clock, camera }) {
    const router = Router().use(express.json());

    function addListRoute(path, items) {
        router.get(path, ({ query }, response) => {
            const isSelected = ({ locationId }) => !query.locationId || locationId === query.locationId;
            response.json({ items: items.filter(isSelected) });
        });
    }

    // Responds after the server has answered the resulting webhooks, so callers need not poll.
    function addChangeRoute(method, path, applyChange) {
        router[method](path, async ({ body = {}, params }, response) => {
            const result = await applyChange(body, params);
            await simulator.waitForDeliveries();
            response.json(result ?? {});
        });
    }

    router.get('/mail', ({ query }, response) => response.json({ items: mailbox.listMessages(query.to) }));
    router.get('/camera', ({ query }, response) => response.json(camera.getCounters(query.tag)));
    router.get('/clock', (request, response) => response.json({ now: clock.getNow() }));
    router.get('/hub-mode', ({ query }, response) => {
        response.json({ mode: hub.getMode(query.locationId), modes: HUB_MODES });
    });
    router.get('/locations', (request, response) => {
        response.json({ items: hub.locations.map(({ locationId, name }) => ({ locationId, name })) });
    });
    router.get('/locations/:id', ({ params }, response) => response.json(hub.getLocation(params.id)));

    addListRoute('/commands', hub.receivedCommands);
    addListRoute('/scene-executions', hub.executedScenes);

    addChangeRoute('post', '/events', (body) => hub.setAttribute(eventSchema.validateSync(body)));

    addChangeRoute('put', '/hub-mode', (body) => {
        const { mode, locationId } = hubModeSchema.validateSync(body);
        hub.setMode(mode, locationId);
        return { mode };
    });

    addChangeRoute('post', '/clock', async (body) => {
        await clock.advanceTime(clockSchema.validateSync(body).advanceSec);
        return { now: clock.getNow() };
    });

    addChangeRoute('post', '/devices', (body) => {
        const { roomName, ...definition } = deviceCreateSchema.validateSync(body, { stripUnknown: true });
        const room = hub.getLocation(definition.locationId).rooms.find(({ name }) => name === roomName);
        const device = buildDevice(
            { ...definition, deviceId: randomUUID(), roomId: room?.roomId },
            hub.getNow(),
        );
        hub.addDevice(device);
        return device;
    });

    addChangeRoute('patch', '/devices/:deviceId', (body, { deviceId }) => {
        const { label, health } = deviceUpdateSchema.validateSync(body);
        if (label) hub.renameDevice(deviceId, label);
        if (health) hub.setHealth(deviceId, health);
        return hub.getDevice(deviceId);
    });

    addChangeRoute('delete', '/devices/:deviceId', (body, { deviceId }) => hub.removeDevice(deviceId));

    addChangeRoute('delete', '/locations/:locationId/installs', (body, { locationId }) =>
        simulator.uninstallLocation(hub.getLocation(locationId).locationId),
    );

    return router.use(sendControlError);
}
