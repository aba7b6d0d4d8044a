import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gradual Sleep Alarm',
  slug: 'gradual-sleep-alarm',
  scheme: 'gradualsleep',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: process.env.BASE_PATH },
  plugins: [['expo-router', { sitemap: false, asyncRoutes: false }]],
};

export default config;
