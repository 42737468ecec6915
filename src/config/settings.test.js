import { readSettings } from './settings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_WEBSITE_URL: 'https://Class.School.example/',
};

beforeEach(() => Object.assign(process.env, VARIABLES));
afterEach(() => Object.keys(VARIABLES).forEach(name => delete process.env[name]));

test('reads the backend settings from the environment', () => {
  expect(readSettings()).toEqual({
    firebaseConfig: { apiKey: 'key', projectId: 'project', appId: 'app' },
    functionsRegion: 'europe-west1',
    websiteOrigin: 'https://class.school.example',
  });
});

test.each(['http://school.example', 'https://school.example/class', 'school.example'])(
  'rejects the website address %s',
  url => {
    process.env.EXPO_PUBLIC_WEBSITE_URL = url;
    expect(readSettings).toThrow('EXPO_PUBLIC_WEBSITE_URL must be an HTTPS address');
  }
);

test('names every variable that is missing or blank', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FUNCTIONS_REGION = ' ';
  expect(readSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FUNCTIONS_REGION');
});
