const mockClipboard = { text: '' };

export { mockClipboard as clipboard };

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockClipboard.text,
  async setStringAsync(text) {
    mockClipboard.text = text;
    return true;
  },
}));
