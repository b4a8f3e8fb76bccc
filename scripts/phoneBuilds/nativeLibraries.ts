import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {
  platforms,
  rootDirectory,
  runReactNative,
  type Platform,
} from './reactNativeCli';

type AutolinkingConfig = {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
};

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(
    path.join(rootDirectory, 'node_modules', packageName),
  );
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

export function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  for (const platform of platforms) {
    const unlinkedNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(
      unlinkedNames.length === 0,
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
    console.log(
      `${platform}: ${libraryNames.length} native libraries autolinked`,
    );
  }
}

export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): void {
  const outputPath = path.join(outputDirectory, 'codegen');
  runReactNative('codegen', {platform, outputPath});
  const headerCount = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).filter(filePath => filePath.endsWith('.h')).length;
  assert(headerCount > 0, `Codegen wrote no header to ${outputPath}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}
