import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const secretSchema = z
  .string('is missing')
  .trim()
  .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);

const settingsSchema = z.object({
  JANUS_HOSTS: z
    .string('is missing')
    .transform(text => text.split(',').map(name => name.trim()))
    .pipe(z.array(z.hostname('must be a comma-separated list of DNS names'))),
  JANUS_TOKEN_SECRET: secretSchema,
  JANUS_ADMIN_SECRET: secretSchema,
  TURN_SECRET: secretSchema,
});

// The paths and ports are those of deploy/.
function describeHost(name) {
  return {
    name,
    apiUrl: `https://${name}/janus`,
    adminUrl: `https://${name}/admin`,
    socketUrl: `wss://${name}/socket`,
    turnUrls: [`turn:${name}:3478?transport=udp`, `turns:${name}:5349?transport=tcp`],
  };
}

/** Returns `{hosts, secrets}`, or throws an error that names every missing or malformed setting. */
export function parseJanusSettings(values) {
  const { data, error } = settingsSchema.safeParse(values);
  if (error) {
    const problems = new Set(error.issues.map(({ path, message }) => `${path[0]} ${message}`));
    throw new Error(`Invalid media settings: ${[...problems].join('; ')}.`);
  }
  return {
    hosts: data.JANUS_HOSTS.map(describeHost),
    secrets: {
      tokenSecret: data.JANUS_TOKEN_SECRET,
      adminSecret: data.JANUS_ADMIN_SECRET,
      turnSecret: data.TURN_SECRET,
    },
  };
}
