// expo-file-system, expo-print and expo-sharing, over a disk in memory.
import { Platform } from 'react-native';
import { disk } from './sqlite';

const DOCUMENTS = 'file:///documents';
const CACHE = 'file:///cache';

export const PICKED_FOLDER = 'content://downloads';

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

/** Reset before each test. */
export const files = {
  /** Every file's text, by URI. A "PDF" holds the HTML that it was printed from. */
  contents: new Map<string, string>(),
  folders: new Set<string>(),
  /** What each share sheet was given. */
  shared: [] as { uri: string; name: string; mimeType: string; text: string }[],
  /** How many more writes succeed. Then the disk is full, and a write stops half way. */
  writesLeft: Infinity,
  /** iOS raised an exception that Expo does not catch, which ends the app. */
  crashed: false,

  /** Puts a file anywhere, such as `file:///cache/DocumentPicker/a.json`, and returns its URI. */
  put(uri: string, text: string) {
    makeFolders(parentOf(uri));
    files.contents.set(uri, text);
    return uri;
  },
  uris: () => [...files.contents.keys()].sort(),
  reset() {
    files.contents.clear();
    files.folders = new Set([DOCUMENTS, CACHE]);
    files.shared = [];
    files.writesLeft = Infinity;
    files.crashed = false;
  },
};

function makeFolders(uri: string) {
  for (; uri.length > 'file:///'.length; uri = parentOf(uri)) files.folders.add(uri);
}

const onPlatform = (ios: string, android: string) => new Error(Platform.select({ ios, android }));

/** Returns false if the disk was full. */
function write(uri: string, text: string) {
  const full = files.writesLeft-- <= 0;
  files.contents.set(uri, full ? text.slice(0, text.length / 2) : text);
  return !full;
}

function insist(condition: boolean, problem: string) {
  if (!condition) throw new Error(problem);
}

class Item {
  uri: string;

  constructor(...parts: (string | Item)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Item {
  get exists() {
    return files.contents.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(files.contents.get(this.uri) ?? '');
  }
  create({ intermediates = false, overwrite = false } = {}) {
    insist(overwrite || !this.exists, `${this.uri} exists`);
    insist(intermediates || files.folders.has(parentOf(this.uri)), `${this.uri} has no folder`);
    files.put(this.uri, '');
  }
  write(text: string, { append = false } = {}) {
    insist(files.folders.has(parentOf(this.uri)), `${this.uri} has no folder`);
    if (write(this.uri, append ? files.contents.get(this.uri) + text : text)) return;
    files.crashed ||= append && Platform.OS === 'ios';
    // iOS words its errors in the phone's language.
    throw onPlatform(
      'Die Datei konnte nicht gesichert werden.',
      'write failed: ENOSPC (No space left on device)',
    );
  }
  async text() {
    insist(this.exists, `${this.uri} does not exist`);
    return files.contents.get(this.uri);
  }
  async move(target: File) {
    const text = await this.text();
    target.create();
    files.put(target.uri, text);
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    insist(files.contents.delete(this.uri), `${this.uri} does not exist`);
  }
}

class Directory extends Item {
  static pickDirectoryAsync = jest.fn(async () => {
    files.folders.add(PICKED_FOLDER);
    return new Directory(PICKED_FOLDER);
  });
  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  get exists() {
    return files.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    insist(idempotent || !this.exists, `${this.uri} exists`);
    makeFolders(this.uri);
  }
  list() {
    insist(this.exists, `${this.uri} does not exist`);
    const isInside = (uri) => parentOf(uri) === this.uri;
    return [
      ...[...files.folders].filter(isInside).map((uri) => new Directory(uri)),
      ...files
        .uris()
        .filter(isInside)
        .map((uri) => new File(uri)),
    ];
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  /** The app renames only the database's folder, whose file is `disk`. */
  rename(name: string) {
    insist(this.uri === `${DOCUMENTS}/SQLite` && !!disk.bytes, `${this.uri} does not exist`);
    files.put(`${DOCUMENTS}/${name}/diary.db`, Buffer.from(disk.bytes).toString('latin1'));
    disk.bytes = undefined;
    if (this.exists) this.delete();
  }
  delete() {
    insist(this.exists, `${this.uri} does not exist`);
    for (const store of [files.contents, files.folders]) {
      for (const uri of store.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) store.delete(uri);
    }
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    document: new Directory(DOCUMENTS),
    cache: new Directory(CACHE),
    get availableDiskSpace() {
      return files.writesLeft > 0 ? 2 ** 34 : 0;
    },
  },
};

export const print = {
  printToFileAsync: jest.fn(async ({ html }) => {
    const uri = files.put(`${CACHE}/Print/output-${files.contents.size}.pdf`, '');
    // Neither system passes on the cause.
    if (!write(uri, html)) {
      throw onPlatform(
        'Error occurred while saving the PDF',
        'An error occured while writing the PDF data',
      );
    }
    return { uri, numberOfPages: 1 };
  }),
  printAsync: jest.fn(async ({ uri }) => void (await new File(uri).text())),
};

export const sharing = {
  shareAsync: jest.fn(async (uri, { mimeType }) => {
    const file = new File(uri);
    files.shared.push({ uri, name: file.name, mimeType, text: await file.text() });
  }),
};
