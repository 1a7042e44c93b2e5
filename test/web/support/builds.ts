import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT, resolveRepositoryPath } from './paths';

/** Paths are relative to the repository root. */
interface Build {
  npmArguments: string[];
  inputPaths: string[];
  outputDirectory: string;
}

export const PREVIEW_BUILD: Build = {
  npmArguments: ['run', 'export', '--workspace', 'dev'],
  inputPaths: [
    'src',
    'dev',
    'assets',
    'scripts',
    'backend/src/domain',
    'app.config.ts',
    'babel.config.js',
    'global.css',
    'package-lock.json',
    'tailwind.config.js',
  ],
  outputDirectory: 'dev/dist',
};

/** For benchmarks. Tests use the unminified build, whose stack traces are readable. */
export const MINIFIED_PREVIEW_BUILD: Build = {
  ...PREVIEW_BUILD,
  npmArguments: ['run', 'export:minified', '--workspace', 'dev'],
  outputDirectory: 'dev/minified/dist',
};

export const SERVER_BUILD: Build = {
  npmArguments: ['run', 'build:dev', '--prefix', 'backend'],
  inputPaths: [
    'backend/src',
    'backend/dev',
    'backend/package-lock.json',
    'backend/tsconfig.build.json',
    'backend/tsconfig.dev.json',
  ],
  outputDirectory: 'backend/dist-dev',
};

/** Generated directories, hidden files and tests. */
const IGNORED_NAME_PATTERN = /^(dist|public|node_modules|\..*|.*\.test\.tsx?)$/;

/** Lists the path, size and modification time of each file at or below `inputPath`. */
function listFileVersions(inputPath: string): string[] {
  const stats = statSync(inputPath);
  if (!stats.isDirectory()) return [`${inputPath} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(inputPath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFileVersions(path.join(inputPath, name)));
}

/** Runs the build unless its output directory was built from the current inputs. */
export async function updateBuild(build: Build): Promise<void> {
  const fileVersions = build.inputPaths.flatMap((inputPath) =>
    listFileVersions(resolveRepositoryPath(inputPath)),
  );
  const inputHash = createHash('sha256').update(fileVersions.join('\n')).digest('hex');
  const hashPath = resolveRepositoryPath(build.outputDirectory, '.input-hash');
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  console.log(`Building ${build.outputDirectory}`);
  const command = promisify(execFile)('npm', build.npmArguments, { cwd: REPOSITORY_ROOT });
  // tsc reports errors on stdout, which the rejection's message omits.
  await command.catch((error: Error & { stdout: string }) => {
    throw new Error(`${error.message}\n${error.stdout}`);
  });
  writeFileSync(hashPath, inputHash);
}
