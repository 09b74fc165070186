import { Directory, File, Paths } from 'expo-file-system';

/** All that one session keeps on the device: its cached answers, its PDFs, its notices. */
export interface Folder {
  name: string;
  readText: (file: string) => Promise<string | null>;
  readBytes: (file: string) => Promise<Uint8Array | null>;
  write: (file: string, content: string | Uint8Array) => Promise<void>;
  remove: (file: string) => Promise<void>;
  /** Removes every file whose name starts with `subfolder/`. */
  removeSubfolder: (subfolder: string) => Promise<void>;
}

const ROOT = 'sessions';

/** Found anew each time and never stored: iOS moves the document folder when the app updates. */
export function fileIn(folder: string, file: string): File {
  return new File(Paths.document, ROOT, folder, file);
}

export function openFolder(name: string): Folder {
  const existing = (file: string): File | null =>
    fileIn(name, file).exists ? fileIn(name, file) : null;
  return {
    name,
    readText: async (file) => (await existing(file)?.text()) ?? null,
    readBytes: async (file) => (await existing(file)?.bytes()) ?? null,
    write: (file, content) =>
      new Promise((resolve) => {
        // Through a draft, so that a battery that dies mid-write leaves no half of a file.
        const draft = fileIn(name, `${file}.draft`);
        draft.create({ intermediates: true, overwrite: true });
        draft.write(content);
        draft.moveSync(fileIn(name, file), { overwrite: true });
        resolve();
      }),
    remove: (file) =>
      new Promise((resolve) => {
        existing(file)?.delete();
        resolve();
      }),
    removeSubfolder: (subfolder) =>
      new Promise((resolve) => {
        const directory = new Directory(Paths.document, ROOT, name, subfolder);
        if (directory.exists) directory.delete();
        resolve();
      }),
  };
}

export function removeFoldersExcept(name: string): Promise<void> {
  const root = new Directory(Paths.document, ROOT);
  for (const folder of root.exists ? root.list() : []) {
    if (folder.name !== name) folder.delete();
  }
  return Promise.resolve();
}

/** True only once after the app is installed. */
export function noteFirstStart(): boolean {
  const root = new Directory(Paths.document, ROOT);
  if (root.exists) return false;
  root.create();
  return true;
}
