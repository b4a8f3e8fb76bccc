import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {checkAutolinking, checkCodegen} from './phoneBuilds/nativeLibraries';
import {platforms, rootDirectory} from './phoneBuilds/reactNativeCli';
import {checkReleaseBundle} from './phoneBuilds/releaseBundle';

checkAutolinking();

for (const platform of platforms) {
  const outputDirectory = path.join(rootDirectory, 'build/phone', platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  checkCodegen(platform, outputDirectory);
  checkReleaseBundle(platform, outputDirectory);
}
