/** expo-file-system over real files, with the preconditions that its Kotlin and Swift enforce. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const URI_PREFIX = 'file://';

let containerPath = path.join(os.tmpdir(), 'guhar-container-unset');

/** Points `Paths` at `directoryPath`, as an install or an iOS update does. */
export function setAppContainer(directoryPath: string) {
  containerPath = directoryPath;
  Paths.document.create({ idempotent: true });
  Paths.cache.create({ idempotent: true });
}

export function convertUriToPath(uri: string) {
  if (!uri.startsWith(URI_PREFIX)) throw new Error(`URI is not absolute: ${uri}`);
  return uri.slice(URI_PREFIX.length);
}

class Entry {
  path: string;

  constructor(parent: string | Directory, ...names: string[]) {
    const parentPath = typeof parent === 'string' ? convertUriToPath(parent) : parent.path;
    this.path = path.join(parentPath, ...names);
  }

  get uri() {
    return URI_PREFIX + this.path;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(URI_PREFIX + path.dirname(this.path));
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  async copy(destination: File | Directory, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, this.resolveDestination(destination, overwrite));
  }

  async move(destination: File | Directory, { overwrite = false } = {}) {
    const destinationPath = this.resolveDestination(destination, overwrite);
    fs.renameSync(this.path, destinationPath);
    this.path = destinationPath;
  }

  private resolveDestination(destination: File | Directory, overwrite: boolean) {
    const file = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (file.exists && !overwrite) throw new Error(`Destination already exists: ${file.uri}`);
    return file.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(URI_PREFIX + containerPath, 'Documents');
  },
  get cache() {
    return new Directory(URI_PREFIX + containerPath, 'Caches');
  },
};
