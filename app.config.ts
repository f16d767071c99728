import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hybrid Planner',
  slug: 'hybrid-planner',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
