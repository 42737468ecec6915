import { lstat, mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import { FailureReason } from '@chalkbell/functions/shared/coursewareUploads';
import { execa } from 'execa';
import which from 'which';

import { ConversionError } from './conversionError.js';

/** The only file that a tool can read, and the only directory that it can write. */
export const SANDBOX_INPUT_PATH = '/input';
export const SANDBOX_DIRECTORY = '/tmp';

const GIB = 1024 ** 3;
const MAX_MEMORY_BYTES = 3 * GIB;
const MAX_FILE_BYTES = 4 * GIB;
const MAX_OUTPUT_CHARACTERS = 10_000_000;
const COMMAND_NOT_FOUND_EXIT_CODE = 127;
// 128 + SIGKILL: the host ran out of memory, which another attempt may not.
const KILLED_EXIT_CODE = 137;

// The tools' own programs, libraries and data. LibreOffice draws any linked image that it can open,
// whatever its settings, so the rest of /usr and /etc stays out.
const SYSTEM_PATHS = [
  '/bin',
  '/lib',
  '/lib64',
  '/usr/bin',
  '/usr/lib',
  '/usr/lib64',
  '/usr/share/fontconfig',
  '/usr/share/fonts',
  '/usr/share/hyphen',
  '/usr/share/libexttextcat',
  '/usr/share/liblangtag',
  '/usr/share/libreoffice',
  '/usr/share/libthai',
  '/usr/share/poppler',
  '/usr/local/share/fonts',
  '/etc/alternatives',
  '/etc/fonts',
  '/etc/ld.so.cache',
  '/etc/libreoffice',
  '/var/cache/fontconfig',
];

const ENVIRONMENT = {
  PATH: '/usr/bin:/bin',
  HOME: SANDBOX_DIRECTORY,
  LANG: 'C.UTF-8',
  // glibc reserves 64 MB of address space for each arena, which counts against MAX_MEMORY_BYTES.
  MALLOC_ARENA_MAX: '2',
};

const MISSING_REASON_BY_PROGRAM = {
  bwrap: FailureReason.MISSING_SANDBOX,
  'fc-list': FailureReason.MISSING_FONTS,
  ffmpeg: FailureReason.MISSING_FFMPEG,
  ffprobe: FailureReason.MISSING_FFMPEG,
  pdfinfo: FailureReason.MISSING_POPPLER,
  pdftoppm: FailureReason.MISSING_POPPLER,
  soffice: FailureReason.MISSING_LIBREOFFICE,
};

async function requireProgram(program) {
  const programPath = await which(program, { nothrow: true });
  if (!programPath) throw new ConversionError(MISSING_REASON_BY_PROGRAM[program]);
  return programPath;
}

function createSandboxArguments(inputPath, directory) {
  return [
    // No network, no other process, no privilege, and no survivor when the converter is killed.
    ...['--unshare-all', '--cap-drop', 'ALL', '--new-session', '--die-with-parent'],
    ...SYSTEM_PATHS.flatMap(systemPath => ['--ro-bind-try', systemPath, systemPath]),
    ...['--proc', '/proc', '--dev', '/dev'],
    ...['--ro-bind', inputPath, SANDBOX_INPUT_PATH],
    ...['--bind', directory, SANDBOX_DIRECTORY, '--chdir', SANDBOX_DIRECTORY],
    ...['--remount-ro', '/'],
    ...['prlimit', `--as=${MAX_MEMORY_BYTES}`, `--fsize=${MAX_FILE_BYTES}`, '--core=0'],
  ];
}

/**
 * Creates a directory under `workDirectory` in which tools can work on the file at `inputPath`.
 * Aborting `signal` kills them.
 */
export async function createSandbox({ inputPath, workDirectory, signal }) {
  const directory = await mkdtemp(path.join(workDirectory, 'sandbox-'));

  /** Resolves to execa's result, also when the program exits with an error. */
  async function run(program, args, { timeoutMs }) {
    await requireProgram(program);
    const result = await execa(
      await requireProgram('bwrap'),
      [...createSandboxArguments(inputPath, directory), program, ...args],
      {
        env: ENVIRONMENT,
        extendEnv: false,
        stdin: 'ignore',
        timeout: Math.ceil(timeoutMs),
        cancelSignal: signal,
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_CHARACTERS,
        reject: false,
      }
    );
    signal?.throwIfAborted();
    if (result.timedOut) throw new ConversionError(FailureReason.TIMED_OUT, program);
    if (result.isTerminated || result.exitCode === KILLED_EXIT_CODE) {
      throw new Error(`${program} was killed.`);
    }
    if (result.failed && result.stderr.startsWith('bwrap: ')) {
      throw new ConversionError(FailureReason.MISSING_SANDBOX, result.stderr);
    }
    if (result.exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
      throw new ConversionError(MISSING_REASON_BY_PROGRAM[program], result.stderr);
    }
    return result;
  }

  /** The host's path of a file that a tool wrote. A symbolic link could name any file of the host. */
  async function getOutputPath(fileName) {
    const filePath = path.join(directory, fileName);
    const stats = await lstat(filePath).catch(() => null);
    if (!stats?.isFile() || stats.size === 0) {
      throw new ConversionError(FailureReason.DAMAGED, `the tool did not write ${fileName}`);
    }
    return filePath;
  }

  return { directory, run, getOutputPath };
}

/** A tool that exits with an error could not read the file. */
export function requireSuccess({ failed, stderr }) {
  if (failed) throw new ConversionError(FailureReason.DAMAGED, stderr.slice(-500));
}
