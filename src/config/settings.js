// A WebView may capture only on HTTPS. The origin is compared with URLs as text.
const ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?$/;

function parseWebsiteOrigin(url) {
  const origin = url
    .trim()
    .toLowerCase()
    .replace(/(:443)?\/?$/, '');
  if (!ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `EXPO_PUBLIC_WEBSITE_URL must be an HTTPS address without a path, not "${url}".`
    );
  }
  return origin;
}

/** Returns the app's settings, or throws an error that names every missing variable. */
export function readSettings() {
  // Expo inlines only variables that are written out as process.env.EXPO_PUBLIC_<NAME>.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_WEBSITE_URL: process.env.EXPO_PUBLIC_WEBSITE_URL,
  };

  const missingNames = Object.keys(variables).filter(name => !variables[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsRegion: variables.EXPO_PUBLIC_FUNCTIONS_REGION,
    websiteOrigin: parseWebsiteOrigin(variables.EXPO_PUBLIC_WEBSITE_URL),
  };
}
