import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** One development build loads both this entry and the production one, so they share a config. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: rootConfig } = getConfig(path.resolve(projectRoot, '../..'), {
    isPublicConfig: true,
  });
  // Plugins and icons only shape the native build, and their paths are relative to the root.
  const { name, slug, scheme, version, platforms, extra } = rootConfig;
  return { name, slug, scheme, version, platforms, extra };
}
