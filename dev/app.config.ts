import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

/** This project only serves bundles. Native builds, with their plugins and icons, use the root's. */
export default function createDevAppConfig(): ExpoConfig {
  const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, extra } =
    getConfig(path.join(__dirname, '..'), { skipPlugins: true }).exp;
  return { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, extra };
}
