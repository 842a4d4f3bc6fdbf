import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { authenticateInstall } from './authorization';
import { createConsentRouter } from './consentRoutes';
import { createDeviceRouter } from './deviceRoutes';
import { ProtocolError, sendProtocolError } from './errors';
import { createInstalledAppRouter } from './installedAppRoutes';
import { InstallRegistry } from './installs';
import { createLocationRouter } from './locationRoutes';
import { createRateLimiter } from './rateLimiter';
import { createSceneRouter } from './sceneRoutes';
import { createTokenRouter } from './tokenRoutes';
import { WebhookSender } from './webhookSender';

/**
 * Serves a FakeHubClient in the SmartThings wire protocol, to the one app in `registration`:
 * `{appId, clientId, clientSecret, redirectUri, targetUrl}`. The `installs` array is mutated in place.
 */
export function createSimulator({ hub, installs, signingKey, registration }) {
    const { getNow } = hub;
    const registry = new InstallRegistry({ installs, getNow });
    const sender = new WebhookSender({ registration, signingKey, getNow });
    const confirmationPath = `/apps/${registration.appId}/confirm-registration`;
    const confirmationToken = randomUUID();
    let isTargetConfirmed = false;

    function uninstallApp(install) {
        registry.removeInstall(install);
        sender.sendUninstallEvent(install);
    }

    function confirmTarget(request, response) {
        if (request.query.token !== confirmationToken)
            throw new ProtocolError(403, 'invalid confirmation token');
        isTargetConfirmed = true;
        response.json({ targetUrl: registration.targetUrl });
    }

    hub.subscribe((event) => {
        if (!isTargetConfirmed) return;
        registry.listByLocation(event.locationId).forEach((install) => sender.sendHubEvent(install, event));
    });

    const context = { hub, registry, registration, uninstallApp, limitRate: createRateLimiter(getNow) };
    const requireInstall = authenticateInstall(registry);
    const apiRouter = Router()
        .use(express.json(), express.urlencoded())
        .use(createConsentRouter(context), createTokenRouter(context))
        .use('/locations', requireInstall, createLocationRouter(context))
        .use('/devices', requireInstall, createDeviceRouter(context))
        .use('/scenes', requireInstall, createSceneRouter(context))
        .use('/installedapps', requireInstall, createInstalledAppRouter(context))
        .get(confirmationPath, confirmTarget)
        .use(sendProtocolError);

    return {
        router: Router()
            .get(signingKey.keyId, (request, response) => response.type('text').send(signingKey.certificate))
            .use('/v1', apiRouter)
            .use(apiRouter),
        requestConfirmation: (origin) =>
            sender.sendConfirmation(`${origin}${confirmationPath}?token=${confirmationToken}`),
        isTargetConfirmed: () => isTargetConfirmed,
        uninstallLocation: (locationId) => registry.listByLocation(locationId).forEach(uninstallApp),
        waitForDeliveries: () => sender.waitForDeliveries(),
    };
}
