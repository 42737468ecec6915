const REQUIRED_NAMES = [
  'VITE_FIREBASE_API_KEY',
  'VITE_FIREBASE_PROJECT_ID',
  'VITE_FIREBASE_APP_ID',
  'VITE_FUNCTIONS_REGION',
];

function readInstallUrl(variables, name) {
  const url = variables[name]?.trim();
  if (!url) return null;
  if (!url.startsWith('https://')) throw new Error(`${name} must start with https://: "${url}".`);
  return url;
}

/** Returns the settings in `variables`, or throws an error that names every missing one. */
export function readSettings(variables) {
  const missingNames = REQUIRED_NAMES.filter(name => !variables[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See website/.env.example.`);
  }
  return {
    firebaseConfig: {
      apiKey: variables.VITE_FIREBASE_API_KEY,
      projectId: variables.VITE_FIREBASE_PROJECT_ID,
      appId: variables.VITE_FIREBASE_APP_ID,
    },
    functionsRegion: variables.VITE_FUNCTIONS_REGION,
    installUrls: {
      ios: readInstallUrl(variables, 'VITE_IOS_INSTALL_URL'),
      android: readInstallUrl(variables, 'VITE_ANDROID_INSTALL_URL'),
    },
  };
}
