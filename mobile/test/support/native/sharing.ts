import { disk as mockDisk } from './storage';

const mockClipboard = { text: '' };

/** What the share sheet was opened on, oldest first. */
const mockShared: { uri: string; mimeType: string; text: string }[] = [];

export { mockClipboard as clipboard, mockShared as shared };

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockClipboard.text,
  async setStringAsync(text) {
    mockClipboard.text = text;
    return true;
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    if (!mockDisk.files.has(uri)) throw new Error(`${uri} cannot be read`);
    mockShared.push({ uri, mimeType, text: Buffer.from(mockDisk.files.get(uri)).toString() });
  },
}));

beforeEach(() => {
  mockClipboard.text = '';
  mockShared.length = 0;
});
