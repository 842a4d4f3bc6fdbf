import { Router } from 'express';
import pick from 'lodash/pick';
import { assertLocationAccess, requireScope } from './authorization';
import { sendPage } from './paging';

export function createLocationRouter({ hub, limitRate }) {
    const readLocation = (response) => hub.readLocation(response.locals.install.locationId);
    const router = Router().use(requireScope('r:locations:*'));

    router.param('locationId', (request, response, next, locationId) => {
        assertLocationAccess(response.locals.install, locationId);
        next();
    });

    router.get('/', limitRate('locations'), async (request, response) => {
        sendPage(request, response, [pick(await readLocation(response), 'locationId', 'name')]);
    });

    router.get('/:locationId', limitRate('locations'), async (request, response) => {
        response.json({
            ...pick(await readLocation(response), 'locationId', 'name', 'temperatureScale'),
            countryCode: 'CAN',
            latitude: 45,
            longitude: -75,
            regionRadius: 150,
            timeZoneId: null,
            locale: 'en',
            backgroundImage: null,
        });
    });

    router.get('/:locationId/rooms', limitRate('rooms'), async (request, response) => {
        const { locationId, rooms } = await readLocation(response);
        const items = rooms.map((room) => ({ ...room, locationId, backgroundImage: null }));
        sendPage(request, response, items);
    });

    return router;
}
