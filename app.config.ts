import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Time Capsule',
  slug: 'shared-time-capsule',
  scheme: 'timecapsule',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  plugins: ['expo-router'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
