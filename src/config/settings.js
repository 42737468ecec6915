/** Returns the backend's settings, or throws an error that names every missing variable. */
export function readSettings() {
  // Expo inlines only variables that are written out as process.env.EXPO_PUBLIC_<NAME>.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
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
  };
}
