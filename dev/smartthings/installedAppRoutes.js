import { Router } from 'express';
import remove from 'lodash/remove';
import { ProtocolError } from './errors';
import { sendPage } from './paging';
import { addSubscription } from './subscriptions';

export function createInstalledAppRouter({ hub, registration, limitRate, uninstallApp }) {
    const router = Router();

    router.use(async (request, response, next) => {
        await hub.enforceMode(response.locals.install.locationId);
        next();
    });

    router.param('installId', (request, response, next, installId) => {
        if (installId !== response.locals.install.installedAppId) {
            throw new ProtocolError(403, `access token does not cover installed app ${installId}`);
        }
        next();
    });

    router.get('/me', limitRate('installedApps'), (request, response) => {
        const { installedAppId, locationId, scope } = response.locals.install;
        response.json({ installedAppId, locationId, scope: scope.split(' ') });
    });

    router.get('/:installId', limitRate('installedApps'), (request, response) => {
        const { installedAppId, locationId } = response.locals.install;
        response.json({
            installedAppId,
            locationId,
            appId: registration.appId,
            installedAppType: 'API_ONLY',
            installedAppStatus: 'AUTHORIZED',
        });
    });

    router.delete('/:installId', limitRate('installedApps'), (request, response) => {
        uninstallApp(response.locals.install);
        response.json({ count: 1 });
    });

    router.post('/:installId/subscriptions', limitRate('subscriptionCreate'), (request, response) => {
        response.json(addSubscription(response.locals.install, request.body));
    });

    router.get('/:installId/subscriptions', limitRate('subscriptionOther'), (request, response) => {
        sendPage(request, response, response.locals.install.subscriptions);
    });

    router.delete('/:installId/subscriptions{/:id}', limitRate('subscriptionOther'), (request, response) => {
        const isSelected = ({ id }) => !request.params.id || request.params.id === id;
        response.json({ count: remove(response.locals.install.subscriptions, isSelected).length });
    });

    return router;
}
