import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../scripts/paths';

type LockedPackage = { dev?: boolean; link?: boolean };

/** Every package of the lock file that is not only a development dependency, transitive ones too. */
export function listProductionPackages() {
  const lockFile = fs.readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8');
  return Object.entries<LockedPackage>(JSON.parse(lockFile).packages)
    .filter(([location, { dev, link }]) => location.includes('node_modules/') && !dev && !link)
    .map(([location]) => ({
      name: location.replace(/.*node_modules\//, ''),
      directory: path.join(REPOSITORY_DIRECTORY, location),
    }));
}

/** The production packages that hold Android or iOS code. */
export function listNativePackages() {
  return listProductionPackages().filter(
    ({ directory }) =>
      fs.existsSync(directory) &&
      fs.readdirSync(directory).some((name) => /^(android|ios|apple)$|\.podspec$/.test(name)),
  );
}

/** The absolute paths of the files in native packages whose path matches `pattern`. */
export function findNativeFiles(pattern: RegExp) {
  return listNativePackages().flatMap(({ directory }) =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => pattern.test(relativePath))
      .map((relativePath) => path.join(directory, relativePath)),
  );
}
