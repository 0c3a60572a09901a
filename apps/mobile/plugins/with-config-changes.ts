import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** A Bluetooth remote or a head unit changes the first two, and a switch of SIM the others. */
const CONFIG_CHANGES = ['navigation', 'touchscreen', 'mcc', 'mnc'];

/** Android recreates the Activity for each change that it does not declare, which interrupts a drive. */
const withConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    const allChanges = new Set([...declaredChanges, ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...allChanges].join('|');
    return manifestConfig;
  });

export default withConfigChanges;
