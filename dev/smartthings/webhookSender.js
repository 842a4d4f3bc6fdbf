import { randomUUID } from 'node:crypto';
import camelCase from 'lodash/camelCase';
import { createSignatureHeaders } from './signature';
import { findMatchingFilters } from './subscriptions';

const DELIVERY_TIMEOUT_MS = 10_000;

const EVENT_TYPES = {
    attribute: 'DEVICE_EVENT',
    health: 'DEVICE_HEALTH_EVENT',
    lifecycle: 'DEVICE_LIFECYCLE_EVENT',
    install: 'INSTALLED_APP_LIFECYCLE_EVENT',
};

function serializeEvent({ type, eventTime, ...fields }) {
    return {
        // Webhook event times have no milliseconds.
        eventTime: eventTime.toISOString().replace(/\.\d+Z$/, 'Z'),
        eventType: EVENT_TYPES[type],
        [camelCase(EVENT_TYPES[type])]: { eventId: randomUUID(), ...fields },
    };
}

export function buildEventMessage({ installedAppId, locationId }, events) {
    const eventData = { installedApp: { installedAppId, locationId }, events: events.map(serializeEvent) };
    return { messageType: 'EVENT', eventData };
}

/** Posts signed messages to the target URL. Events are batched and ordered per install, and never retried. */
export class WebhookSender {
    #queuesByInstall = new Map();

    constructor({ registration, signingKey, getNow }) {
        this.registration = registration;
        this.signingKey = signingKey;
        this.getNow = getNow;
    }

    sendConfirmation(confirmationUrl) {
        const confirmationData = { appId: this.registration.appId, confirmationUrl };
        return this.#postMessage({ messageType: 'CONFIRMATION', confirmationData });
    }

    sendHubEvent(install, event) {
        for (const { subscriptionName } of findMatchingFilters(install, event)) {
            this.#enqueueEvent(install, { ...event, subscriptionName });
        }
    }

    sendUninstallEvent(install) {
        this.#enqueueEvent(install, {
            type: 'install',
            eventTime: this.getNow(),
            lifecycle: 'DELETE',
            appId: this.registration.appId,
            installedAppId: install.installedAppId,
            locationId: install.locationId,
        });
    }

    signMessage(message) {
        const { signingKey, registration } = this;
        const body = JSON.stringify(message);
        const headers = createSignatureHeaders({
            signingKey,
            url: registration.targetUrl,
            body,
            now: this.getNow(),
        });
        return { headers: { ...headers, 'Content-Type': 'application/json' }, body };
    }

    /** Resolves when every event enqueued so far has been answered or has failed. */
    async waitForDeliveries() {
        await Promise.all(Array.from(this.#queuesByInstall.values(), (queue) => queue.lastDelivery));
    }

    #enqueueEvent(install, event) {
        const queue = this.#queuesByInstall.get(install) ?? { events: [], lastDelivery: Promise.resolve() };
        this.#queuesByInstall.set(install, queue);
        queue.events.push(event);
        if (queue.events.length === 1) {
            queue.lastDelivery = queue.lastDelivery.then(() =>
                this.#deliverEvents(install, queue.events.splice(0)),
            );
        }
    }

    async #deliverEvents(install, events) {
        try {
            await this.#postMessage(buildEventMessage(install, events));
        } catch (error) {
            console.error(
                `Dropped ${events.length} webhook events of location ${install.locationId}: ${error.message}`,
            );
        }
    }

    async #postMessage(message) {
        const url = this.registration.targetUrl;
        const response = await fetch(url, {
            method: 'POST',
            ...this.signMessage(message),
            signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
        });
        const responseText = await response.text();
        if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${responseText}`);
    }
}
