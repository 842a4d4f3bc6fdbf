import { addDays } from 'date-fns/addDays';
import { DEFAULT_THEME } from '../../constants/tokens';

export const CREDENTIALS = {
    token: 'session-token',
    user: {
        id: 'user-1',
        email: 'owner@example.test',
        displayName: 'owner',
        createdAt: '2027-01-01T00:00:00Z',
    },
};

export const BUILT_IN_THEME = { id: 'theme-twilight', name: 'Twilight', isBuiltIn: true, ...DEFAULT_THEME };

export function buildLocation(overrides) {
    return {
        id: 'location-1',
        ownerId: CREDENTIALS.user.id,
        hubLocationId: 'hub-location-1',
        name: 'Maple Street',
        connectorState: 'trial',
        trialEndsAt: addDays(Date.now(), 14).toISOString(),
        purchaseRef: 'purchase-1',
        deviceCount: 42,
        panelCount: 0,
        temperatureScale: 'C',
        isHubReachable: true,
        lastSyncAt: new Date().toISOString(),
        ...overrides,
    };
}

export function buildPanelSummary(overrides) {
    return {
        id: 'panel-1',
        ownerId: CREDENTIALS.user.id,
        ownerName: CREDENTIALS.user.displayName,
        locationId: 'location-1',
        locationName: 'Maple Street',
        name: 'Downstairs',
        columns: 4,
        tileSizePx: 110,
        spacerPx: 10,
        fontScale: 1,
        sortOrder: 0,
        revision: 1,
        updatedAt: '2027-01-01T00:00:00Z',
        role: 'owner',
        connectorState: 'trial',
        theme: BUILT_IN_THEME,
        tileCount: 0,
        thumbnailTiles: [],
        ...overrides,
    };
}

export function buildSwitchDevice(label, roomName) {
    const target = { component: 'main', capability: 'switch', attribute: 'switch' };
    return {
        id: label,
        label,
        roomName,
        supported: true,
        health: 'online',
        components: [],
        lastStatus: [{ ...target, value: 'on' }],
        tileOptions: [{ ...target, controlType: 'switch', commands: [] }],
    };
}
