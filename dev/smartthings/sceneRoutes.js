import { Router } from 'express';
import { assertLocationAccess, requireScope } from './authorization';
import { sendPage } from './paging';

export function createSceneRouter({ hub, limitRate }) {
    const router = Router();

    router.get('/', requireScope('r:scenes:*'), limitRate('scenes'), async (request, response) => {
        const { install } = response.locals;
        assertLocationAccess(install, request.query.locationId ?? install.locationId);
        const { locationId, scenes } = await hub.readLocation(install.locationId);
        const items = scenes.map(({ sceneId, sceneName, createdDate }) => ({
            sceneId,
            sceneName,
            sceneIcon: '204',
            sceneColor: null,
            locationId,
            createdDate,
            lastUpdatedDate: createdDate,
            lastExecutedDate: null,
            editable: false,
            apiVersion: '20200501',
        }));
        sendPage(request, response, items);
    });

    router.post(
        '/:sceneId/execute',
        requireScope('x:scenes:*'),
        limitRate('scenes'),
        async (request, response) => {
            await hub.executeScene(response.locals.install.locationId, request.params.sceneId);
            response.json({ status: 'success' });
        },
    );

    return router;
}
