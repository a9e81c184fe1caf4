import appConfig from '../app.config';
import { expo } from '../app.json';
import { withReleaseCheck } from '../release-settings';

jest.mock('expo/config', () => ({ getConfig: () => ({ exp: mockGetConfig() }) }));

const mockGetConfig = () => appConfig({ config: expo });
const RELEASE = { platform: 'ios', dev: false };

function startBuild(options, variables = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, HEFT_API_URL: undefined, ...variables });
  const { transformer } = withReleaseCheck({ transformer: { getTransformOptions: () => 'built' } });
  return transformer.getTransformOptions([], options);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', undefined],
  ['android', ''],
  ['android', 'http://api.example.com'],
  ['ios', 'api.example.com'],
  ['ios', 'https://'],
])('a release for %s fails with HEFT_API_URL=%j', (platform, url) => {
  expect(() => startBuild({ platform, dev: false }, { HEFT_API_URL: url })).toThrow('HEFT_API_URL');
});

test.each([
  [RELEASE, 'https://api.example.com'],
  [{ platform: 'android', dev: true }, undefined],
  [{ platform: 'web', dev: false }, undefined],
])('the build %j succeeds with HEFT_API_URL=%j', (options, url) => {
  expect(startBuild(options, { HEFT_API_URL: url })).toBe('built');
});

test('a release without the legal links warns', () => {
  startBuild(RELEASE, { HEFT_API_URL: 'https://api.example.com' });

  expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('HEFT_PRIVACY_URL'));
});

test("the build settings reach Expo's configuration", () => {
  jest.replaceProperty(process, 'env', {
    HEFT_GOOGLE_SERVICES_FILE: './google-services.json',
    HEFT_PRIVACY_URL: 'https://example.com/privacy',
    HEFT_TERMS_URL: 'https://example.com/terms',
  });

  expect(mockGetConfig()).toMatchObject({
    android: { googleServicesFile: './google-services.json' },
    extra: { privacyUrl: 'https://example.com/privacy', termsUrl: 'https://example.com/terms' },
    plugins: expect.arrayContaining([
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ]),
  });
});
