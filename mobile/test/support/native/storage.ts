// What survives a restart of the app: the keychain, the files and the preferences.

const mockKeychain = new Map<string, string | Error>();
const mockDisk = {
  documents: '',
  files: new Map<string, string | Uint8Array>(),
  folders: new Set<string>(),
};

export { mockDisk as disk, mockKeychain as keychain };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => ({
  async getItemAsync(key) {
    const value = mockKeychain.get(key) ?? null;
    if (value instanceof Error) throw value;
    return value;
  },
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get contents() {
      return [...mockDisk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.contents.length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.contents) mockDisk.files.delete(uri);
    }
  }

  class Directory extends Entry {
    get exists() {
      return mockDisk.folders.has(this.uri) || this.contents.length > 0;
    }
    create() {
      mockDisk.folders.add(this.uri);
    }
    list() {
      const names = this.contents.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
      return [...new Set(names)].map((name) => new Directory(this, name));
    }
  }

  class File extends Entry {
    create() {
      this.write('');
    }
    write(content) {
      mockDisk.files.set(this.uri, content);
    }
    moveSync(destination) {
      destination.write(mockDisk.files.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
    async text() {
      return Buffer.from(mockDisk.files.get(this.uri)).toString();
    }
    async base64() {
      return Buffer.from(mockDisk.files.get(this.uri)).toString('base64');
    }
    async bytes() {
      return new Uint8Array(Buffer.from(mockDisk.files.get(this.uri)));
    }
  }

  const Paths = {
    get document() {
      return new Directory(mockDisk.documents);
    },
  };
  return { Directory, File, Paths };
});

beforeEach(async () => {
  mockKeychain.clear();
  mockDisk.files.clear();
  mockDisk.documents = 'file:///container-1/documents';
  // An app that has been started before. A test of a new installation clears this.
  mockDisk.folders = new Set([`${mockDisk.documents}/sessions`]);
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});
