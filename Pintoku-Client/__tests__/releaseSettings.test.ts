import {spawnSync} from 'node:child_process';

it.each([
  ['https://pintoku.invalid', 0],
  ['https://pintoku.invalid:8443/api/', 0],
  ['http://pintoku.invalid', 1],
  ['pintoku.invalid', 1],
  ['https://', 1],
  ['', 1],
])(
  'exits for EXPO_PUBLIC_API_BASE_URL "%s" with %i',
  (apiBaseUrl, expectedStatus) => {
    const {status, stderr} = spawnSync(
      process.execPath,
      [require.resolve('../scripts/assertReleaseSettings')],
      {env: {EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_BASE_URL: apiBaseUrl}},
    );
    expect(status).toBe(expectedStatus);
    expect(stderr.includes('EXPO_PUBLIC_API_BASE_URL')).toBe(
      expectedStatus === 1,
    );
  },
);
