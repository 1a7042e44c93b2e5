import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

/** This project only serves bundles. Native builds, with their plugins and icons, use the root's. */
export default function createDevAppConfig(): ExpoConfig {
  const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });
  const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = exp;
  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    backgroundColor,
    // A development build reads its application ID, for Google's redirect, from this project.
    ios: { bundleIdentifier: exp.ios?.bundleIdentifier },
    android: { package: exp.android?.package },
  };
}
