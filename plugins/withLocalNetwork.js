const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const PRIVATE_NETWORKS = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

/** Expo's template allows HTTP only in debug builds, and Android cannot limit it to an address range. */
function withCleartextTraffic(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        application.$['android:usesCleartextTraffic'] = 'true';
        return manifestConfig;
    });
}

/** iOS 17 and later need an exception per address range. HTTP to public hosts stays blocked. */
function withTransportSecurityExceptions(config) {
    return withInfoPlist(config, (plistConfig) => {
        Object.assign(plistConfig.modResults, {
            NSLocalNetworkUsageDescription:
                'Tilelight shows the cameras on your home network in your panels.',
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
                NSExceptionDomains: Object.fromEntries(
                    PRIVATE_NETWORKS.map((network) => [
                        network,
                        { NSExceptionAllowsInsecureHTTPLoads: true },
                    ]),
                ),
            },
        });
        return plistConfig;
    });
}

/** Lets release builds reach HTTP cameras on the home network. */
module.exports = function withLocalNetwork(config) {
    return withTransportSecurityExceptions(withCleartextTraffic(config));
};
