import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import * as callables from '@chalkbell/functions/src/callables';

const CALLABLE_NAMES = Object.keys(callables);

/** Evaluates `expression` in plain Node, where `entry` is the module `specifier`, with no settings. */
async function evaluateEntry(specifier, expression) {
  const script = `
    const entry = await import('${specifier}');
    process.stdout.write(JSON.stringify(await ${expression}));
  `;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      env: {
        GCLOUD_PROJECT: 'demo-chalkbell',
        FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
        METADATA_SERVER_DETECTION: 'none',
      },
    }
  );
  return JSON.parse(stdout);
}

test('the development entry exports every callable', async () => {
  const names = await evaluateEntry('./dev/functions/index.js', 'Object.keys(entry)');
  expect(names.toSorted()).toEqual(CALLABLE_NAMES.toSorted());
});

test('the production entry exports every callable, the task queue and the sweep', async () => {
  const names = await evaluateEntry('@chalkbell/functions', 'Object.keys(entry)');
  expect(names.toSorted()).toEqual([...CALLABLE_NAMES, 'runTask', 'sweep'].toSorted());
});

test('a production callable deploys to FUNCTIONS_REGION with the media secrets', async () => {
  expect(await evaluateEntry('@chalkbell/functions', 'entry.publishFeed.__endpoint')).toMatchObject(
    {
      region: 'params.FUNCTIONS_REGION',
      secretEnvironmentVariables: expect.arrayContaining([{ key: 'JANUS_TOKEN_SECRET' }]),
    }
  );
});

test('a production function names the missing settings when it starts', async () => {
  const message = await evaluateEntry(
    '@chalkbell/functions',
    'entry.runTask({ headers: {}, header() {} }, {}).catch(error => error.message)'
  );
  expect(message).toMatch(/^Missing settings: .*JANUS_HOSTS.*FUNCTIONS_REGION/);
});
