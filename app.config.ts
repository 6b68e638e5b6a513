import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Document Register',
  slug: 'offline-document-register',
  scheme: 'docregister',
  platforms: ['ios', 'android'],
};

export default config;
