import { introspectConfig } from '../support/introspectConfig';

const { infoPlist, manifest } = introspectConfig();

test('the main Android manifest allows HTTP, so release builds do too', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

test('iOS allows HTTP on private networks only', () => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };
    expect(infoPlist.NSAppTransportSecurity).toEqual({
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: {
            '10.0.0.0/8': exception,
            '172.16.0.0/12': exception,
            '192.168.0.0/16': exception,
        },
    });
});

test('iOS explains local network and photo access, and does not ask for the microphone', () => {
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('cameras');
    expect(infoPlist.NSPhotoLibraryUsageDescription).toContain('Tilelight');
    expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
});
