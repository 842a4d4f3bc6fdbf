import { configure } from '@testing-library/react-native';

process.env.EXPO_PUBLIC_API_URL = 'http://api.example.test';

// Long enough for one query retry. Timers are fake, so it costs no real time.
configure({ asyncUtilTimeout: 3000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// The library's mock omits some hooks, and returns new refs and shared values on each render. The patch
// targets the mock module, because expo-router's testing library installs that module again.
jest.mock('react-native-reanimated/mock', () => {
    const { useState } = require('react');
    const mock = jest.requireActual('react-native-reanimated/mock');
    return {
        ...mock,
        __esModule: true,
        useAnimatedRef: () => useState(() => () => {})[0],
        useComposedEventHandler: () => () => {},
        useFrameCallback: () => ({ setActive() {} }),
        useSharedValue: (value) => useState(mock.useSharedValue(value))[0],
    };
});
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({
    randomUUID: require('node:crypto').randomUUID,
    digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

// The fakes of the panel stream and of cameras supply its implementation.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

jest.mock('expo-network', () => ({
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-secure-store', () => {
    const secrets = new Map();
    return {
        getItemAsync: async (key) => secrets.get(key) ?? null,
        setItemAsync: async (key, value) => secrets.set(key, value),
        deleteItemAsync: async (key) => secrets.delete(key),
    };
});

// The Android implementation requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
