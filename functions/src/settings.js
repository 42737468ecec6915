/** Throws an error that names each of `params` that has neither a value nor a default. */
export function requireSettings(params) {
  const missingNames = params
    .filter(param => param.options?.default === undefined && !process.env[param.name])
    .map(param => param.name);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See functions/.env.example.`);
  }
}
