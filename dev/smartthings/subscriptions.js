import { randomUUID } from 'node:crypto';
import camelCase from 'lodash/camelCase';
import isEqual from 'lodash/isEqual';
import { assertLocationAccess } from './authorization';
import { ProtocolError } from './errors';

const MAX_SUBSCRIPTION_COUNT = 40;
const ATTRIBUTE_DEFAULTS = { attribute: '*', value: '*', stateChangeOnly: true };

const hasTarget = (filter) => filter.locationId || filter.deviceIds?.length > 0;

const SOURCE_TYPES = {
    DEVICE: { eventType: 'attribute', defaults: ATTRIBUTE_DEFAULTS, isValid: (filter) => filter.deviceId },
    CAPABILITY: {
        eventType: 'attribute',
        defaults: ATTRIBUTE_DEFAULTS,
        isValid: (filter) => filter.locationId && filter.capability && filter.capability !== '*',
    },
    DEVICE_HEALTH: { eventType: 'health', isValid: hasTarget },
    DEVICE_LIFECYCLE: { eventType: 'lifecycle', isValid: hasTarget },
    SCENE_LIFECYCLE: { isValid: hasTarget },
    MODE: { isValid: hasTarget },
};

function getFilter(subscription) {
    return subscription[camelCase(subscription.sourceType)];
}

export function addSubscription(install, body = {}) {
    const source = SOURCE_TYPES[body.sourceType];
    const filter = getFilter(body);
    if (!filter || !source?.isValid(filter)) {
        throw new ProtocolError(422, `invalid subscription for sourceType ${body.sourceType}`);
    }
    assertLocationAccess(install, filter.locationId ?? install.locationId);

    const { subscriptionName } = filter;
    const existingNames = install.subscriptions.map((existing) => getFilter(existing).subscriptionName);
    if (subscriptionName && existingNames.includes(subscriptionName)) {
        throw new ProtocolError(409, `subscriptionName ${subscriptionName} already exists`);
    }
    if (install.subscriptions.length >= MAX_SUBSCRIPTION_COUNT) {
        const message = 'Maximum number of subscriptions reached';
        throw new ProtocolError(422, message, [{ code: 'LimitError', target: 'subscriptions', message }]);
    }

    const subscription = {
        id: randomUUID(),
        installedAppId: install.installedAppId,
        sourceType: body.sourceType,
        [camelCase(body.sourceType)]: { ...source.defaults, ...filter },
    };
    install.subscriptions.push(subscription);
    return subscription;
}

function matchesEvent(filter, event) {
    const matchesField = (field) =>
        [undefined, '*'].includes(filter[field]) || isEqual(filter[field], event[field]);
    return (
        ['deviceId', 'componentId', 'capability', 'attribute', 'value'].every(matchesField) &&
        (!filter.deviceIds?.length || filter.deviceIds.includes(event.deviceId)) &&
        (!filter.stateChangeOnly || event.stateChange)
    );
}

/** Returns the filter of each subscription of `install` that selects the hub event. */
export function findMatchingFilters(install, event) {
    return install.subscriptions
        .filter(({ sourceType }) => SOURCE_TYPES[sourceType].eventType === event.type)
        .map(getFilter)
        .filter((filter) => matchesEvent(filter, event));
}
