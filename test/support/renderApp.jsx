import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import AppProviders from '../../components/AppProviders';
import { createFakeBilling } from '../../dev/fakeBilling';
import { ServicesContext } from '../../hooks/useServices';
import { writeSecret } from '../../services/secureStorage';
import { clearSession, SESSION_STORAGE_KEY, useSessionStore } from '../../stores/session';
import { installFakeApi } from './fakeApi';
import { BUILT_IN_THEME, CREDENTIALS } from './fixtures';

const DEFAULT_ROUTES = {
    'GET /me': CREDENTIALS.user,
    'GET /locations': { items: [] },
    'GET /panels': { items: [] },
    'GET /themes': { items: [BUILT_IN_THEME] },
};

export function setWindowSize(width, height) {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(async () => {
    setWindowSize(390, 844);
    await clearSession();
    onlineManager.setOnline(true);
});

/** Advances the fake clock, and flushes the promises and renders that follow. */
export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real app at `url` against a fake API, under fake timers. Resolves to that API. */
export async function renderApp(url, { routes, services = {}, isSignedIn = true } = {}) {
    const api = installFakeApi({ ...DEFAULT_ROUTES, ...routes });
    if (isSignedIn) await writeSecret(SESSION_STORAGE_KEY, JSON.stringify(CREDENTIALS));
    useSessionStore.setState(useSessionStore.getInitialState());
    const allServices = { billing: createFakeBilling(), ...services };
    renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
    });
    await advanceTime(0);
    return api;
}

/** Renders one component with the query client and the overlay, prompt and toast hosts. */
export function renderWithProviders(element) {
    jest.useFakeTimers();
    return render(element, { wrapper: AppProviders });
}
