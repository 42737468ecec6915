import { readSettings } from './settings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
};

beforeEach(() => Object.assign(process.env, VARIABLES));
afterEach(() => Object.keys(VARIABLES).forEach(name => delete process.env[name]));

test('reads the backend settings from the environment', () => {
  expect(readSettings()).toEqual({
    firebaseConfig: { apiKey: 'key', projectId: 'project', appId: 'app' },
    functionsRegion: 'europe-west1',
  });
});

test('names every variable that is missing or blank', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FUNCTIONS_REGION = ' ';
  expect(readSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FUNCTIONS_REGION');
});
