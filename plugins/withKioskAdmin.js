const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.SYSTEM_ALERT_WINDOW'];

function createIntentFilter(...actionNames) {
    return [{ action: actionNames.map((name) => ({ $: { 'android:name': name } })) }];
}

const RECEIVERS = [
    {
        $: {
            'android:name': 'expo.modules.kioskadmin.KioskAdminReceiver',
            'android:exported': 'true',
            'android:permission': 'android.permission.BIND_DEVICE_ADMIN',
        },
        'meta-data': [
            {
                $: {
                    'android:name': 'android.app.device_admin',
                    'android:resource': '@xml/kiosk_device_admin',
                },
            },
        ],
        'intent-filter': createIntentFilter('android.app.action.DEVICE_ADMIN_ENABLED'),
    },
    {
        $: { 'android:name': 'expo.modules.kioskadmin.BootReceiver', 'android:exported': 'true' },
        'intent-filter': createIntentFilter(
            'android.intent.action.BOOT_COMPLETED',
            'android.intent.action.MY_PACKAGE_REPLACED',
        ),
    },
];

function isKioskReceiver(receiver) {
    return RECEIVERS.some(({ $ }) => $['android:name'] === receiver.$['android:name']);
}

/** Declares the receivers and permissions of modules/kiosk-admin. Repeating a prebuild adds no duplicate. */
module.exports = function withKioskAdmin(config) {
    return withAndroidManifest(
        AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
        (manifestConfig) => {
            const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
            const otherReceivers = (application.receiver ?? []).filter(
                (receiver) => !isKioskReceiver(receiver),
            );
            application.receiver = [...otherReceivers, ...RECEIVERS];
            return manifestConfig;
        },
    );
};
