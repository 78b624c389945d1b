const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** expo-notifications always adds it, a free Apple ID cannot sign it, and no push is sent. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** From Android 11, adding a picture to the gallery needs no permission. */
const withStorageUpToAndroid10 = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: storage } = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    storage['android:maxSdkVersion'] = '29';
    storage['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });

/** Android would make the activity anew, after which Expo's picker fails until a restart. */
const withActivityKeptOnTextSize = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = [...activity['android:configChanges'].split('|'), 'fontScale', 'density'];
    activity['android:configChanges'] = [...new Set(changes)].join('|');
    return mod;
  });

/** Wrap the whole config in it: what is applied first has the last word over libraries' plugins. */
exports.withNativeCorrections = (config) =>
  withoutPushEntitlement(withStorageUpToAndroid10(withActivityKeptOnTextSize(config)));
