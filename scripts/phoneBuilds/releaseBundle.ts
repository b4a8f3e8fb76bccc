import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {rootDirectory, runReactNative, type Platform} from './reactNativeCli';

const requiredSources = ['index.js', 'App.tsx', 'dev/notifeeNotifier.ts'];
/** `__prelude__` is Metro's generated start-up code. */
const allowedSources = [...requiredSources, 'app.json', '__prelude__'];
const allowedDirectories = ['src/', 'contract/src/', 'node_modules/'];

const hermescPaths: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns paths relative to the repository, with forward slashes. */
function listSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path
      .relative(rootDirectory, path.resolve(rootDirectory, source))
      .replaceAll(path.sep, '/'),
  );
}

function isAllowedSource(source: string): boolean {
  return (
    allowedSources.includes(source) ||
    allowedDirectories.some(directory => source.startsWith(directory))
  );
}

function checkSources(sources: string[]): void {
  const missingSources = requiredSources.filter(
    source => !sources.includes(source),
  );
  assert(
    missingSources.length === 0,
    `The release bundle lacks ${missingSources.join(', ')}`,
  );
  const forbiddenSources = sources.filter(source => !isAllowedSource(source));
  assert(
    forbiddenSources.length === 0,
    `The release bundle must not contain ${forbiddenSources.join(', ')}`,
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = hermescPaths[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for ${process.platform}`);
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${hermescPath}`),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

export function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also leave optimisation to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, 'assets'),
  });
  const sources = listSources(sourceMapPath);
  checkSources(sources);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} allowed modules, ${megabytes} MB of Hermes bytecode`,
  );
}
