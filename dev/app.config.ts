import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

const base: ExpoConfig = requireTypeScript('../app.config.ts', __filename).default;

/** The app's config plus the browser preview. Native projects are built from the root's. */
const config: ExpoConfig = {
  name: base.name,
  slug: base.slug,
  version: base.version,
  scheme: base.scheme,
  orientation: base.orientation,
  userInterfaceStyle: base.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  extra: { ...base.extra, apiPort: process.env.PORT ?? '8000' },
};

export default config;
