import { readFileSync } from 'node:fs';
import { introspectConfig } from '../support/introspectConfig';

const SOURCE_DIRECTORY = 'modules/kiosk-admin/android/src/main';

const { manifest } = introspectConfig();

function getReceiver(className) {
    return manifest.application[0].receiver.find(
        ({ $ }) => $['android:name'] === `expo.modules.kioskadmin.${className}`,
    );
}

function listActions(receiver) {
    return receiver['intent-filter'][0].action.map(({ $ }) => $['android:name']);
}

test.each(['KioskAdminReceiver', 'BootReceiver'])(
    'the manifest declares the Kotlin class %s',
    (className) => {
        const classPath = getReceiver(className).$['android:name'].replaceAll('.', '/');
        expect(readFileSync(`${SOURCE_DIRECTORY}/java/${classPath}.kt`, 'utf8')).toContain(
            `class ${className} `,
        );
    },
);

test('only the system can call the admin receiver', () => {
    const receiver = getReceiver('KioskAdminReceiver');
    expect(receiver.$['android:permission']).toBe('android.permission.BIND_DEVICE_ADMIN');
    expect(listActions(receiver)).toEqual(['android.app.action.DEVICE_ADMIN_ENABLED']);
});

test('the admin policy is force-lock alone', () => {
    const [{ $: metadata }] = getReceiver('KioskAdminReceiver')['meta-data'];
    const policy = readFileSync(
        `${SOURCE_DIRECTORY}/res/${metadata['android:resource'].slice(1)}.xml`,
        'utf8',
    );
    expect(metadata['android:name']).toBe('android.app.device_admin');
    expect(policy).toMatch(/<uses-policies>\s*<force-lock \/>\s*<\/uses-policies>/);
});

test('the boot receiver handles a boot and an app update', () => {
    expect(listActions(getReceiver('BootReceiver'))).toEqual([
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
    ]);
});

test('the manifest requests no unneeded permission', () => {
    const permissionNames = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    // expo-image-picker declares the storage permissions, for Android 12 and earlier.
    expect(permissionNames.sort()).toEqual([
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'RECEIVE_BOOT_COMPLETED',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});
