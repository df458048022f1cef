import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { TextDecoder } from 'node:util';
import { flash, folderUri, pathOf } from './flash';

// Stands in for expo-file-system on real files. Where Android and iOS differ, it is the stricter.

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => pathOf(part.uri ?? part)));
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  rename(name) {
    const renamed = join(dirname(this.path), name);
    fs.renameSync(this.path, renamed);
    this.path = renamed;
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  /** Not atomic: a full disk leaves a part of the content. */
  write(content, { append = false, encoding } = {}) {
    const written = flash.isFull ? content.slice(0, content.length >> 1) : content;
    fs.writeFileSync(this.path, written, { flag: append ? 'a' : 'w', encoding });
    if (flash.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  open(mode) {
    fs.accessSync(this.path);
    if (mode === FileMode.Truncate) fs.truncateSync(this.path);
    const handle = {
      offset: 0,
      readBytes: (length) =>
        new Uint8Array(
          fs.readFileSync(this.path).subarray(handle.offset, (handle.offset += length)),
        ),
      writeBytes: (bytes) => this.write(bytes, { append: true }),
      close() {},
    };
    return handle;
  }

  async copy(target, { overwrite = false } = {}) {
    await fs.promises.copyFile(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  async text() {
    return new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(this.path));
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get document() {
    return new Directory(folderUri('documents'));
  },
  get cache() {
    return new Directory(folderUri('cache'));
  },
};
