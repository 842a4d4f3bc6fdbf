import { execFileSync } from 'node:child_process';

/** Runs the config plugins of app.json. Returns the Android manifest and the Info.plist they generate. */
export function introspectConfig() {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    const { android, ios } = JSON.parse(output)._internal.modResults;
    return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}
