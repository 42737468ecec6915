import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../launcher/paths.js';

/** Fills in deploy/<serverName>/ as envsubst does, and resolves to a new private directory. */
export async function renderDeployTemplates(serverName, variables) {
  const templateDirectory = path.join(ROOT_DIRECTORY, 'deploy', serverName);
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), `chalkbell-${serverName}-`));
  for (const fileName of await readdir(templateDirectory)) {
    const template = await readFile(path.join(templateDirectory, fileName), 'utf8');
    const text = template.replace(/\$\{(\w+)\}/g, (_match, name) => {
      if (!(name in variables)) throw new Error(`${fileName} needs the variable ${name}.`);
      return variables[name];
    });
    await writeFile(path.join(outputDirectory, fileName), text);
  }
  return outputDirectory;
}
