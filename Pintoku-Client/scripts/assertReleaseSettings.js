// Gradle and Xcode run this before they bundle a release.
const {loadProjectEnv} = require('@expo/env');
const path = require('node:path');

loadProjectEnv(path.join(__dirname, '..'), {mode: 'production', silent: true});

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL ?? '';
if (!/^https:\/\/[^\s/?#][^\s?#]*$/.test(apiBaseUrl)) {
  console.error(
    `error: EXPO_PUBLIC_API_BASE_URL is "${apiBaseUrl}"; a release needs the server's https URL, in the environment or Pintoku-Client/.env`,
  );
  process.exitCode = 1;
}
