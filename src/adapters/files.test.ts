import * as DocumentPicker from 'expo-document-picker';
import * as Sharing from 'expo-sharing';

import { nativeFiles } from './files';
import { nativeIncomingShare } from './incoming-share';

const mockContents = new Map();

jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    exists = true;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    delete() {
      mockContents.forEach((_, uri) => uri.startsWith(this.uri) && mockContents.delete(uri));
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create(options) {
      if (mockContents.has(this.uri) && !options?.overwrite) throw new Error('The file exists.');
      mockContents.set(this.uri, '');
    }
    write(content) {
      mockContents.set(this.uri, content);
    }
    async copy(destination, options) {
      destination.create(options);
      destination.write(mockContents.get(this.uri));
    }
  },
}));

/** Like the native module, which deletes the shared file when the payloads are cleared. */
function mockIncomingShare(content) {
  const contentUri = 'file:///cache/expo-sharing/cards.csv';
  mockContents.set(contentUri, content);
  Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
    { contentUri, originalName: 'cards.csv', contentMimeType: null },
  ]);
  Sharing.clearSharedPayloads.mockImplementation(() => {
    mockContents.delete(contentUri);
    Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([]);
  });
}

test.each(['first share', 'second share'])('the file of a %s stays readable', async (content) => {
  mockIncomingShare(content);

  const file = await nativeIncomingShare.takeFile();

  expect(mockContents.get(file.uri)).toBe(content);
});

test('a shared file is returned once', async () => {
  mockIncomingShare('content');

  expect(await nativeIncomingShare.takeFile()).toMatchObject({ name: 'cards.csv' });
  expect(await nativeIncomingShare.takeFile()).toBeNull();
});

test('the share sheet receives the latest export of a file name', async () => {
  const file = { name: 'binder.csv', mimeType: 'text/csv' };
  await nativeFiles.shareTextFile({ ...file, content: 'old' });

  await nativeFiles.shareTextFile({ ...file, content: 'new' });

  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  expect([mockContents.get(uri), options.mimeType]).toEqual(['new', 'text/csv']);
});

test('an export is deleted with the temporary files', async () => {
  await nativeFiles.shareTextFile({ name: 'me.json', mimeType: 'application/json', content: '{}' });

  nativeFiles.deleteTemporaryFiles();

  expect(mockContents.has(Sharing.shareAsync.mock.lastCall[0])).toBe(false);
});

test('a cancelled document picker resolves to null', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickCsv()).toBeNull();
});

test('a multipart file part has the shape that React Native streams', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const file = { uri: 'file:///a.csv', name: 'a.csv', mimeType: 'text/csv' };

  await nativeFiles.createFormData('file', file);

  expect(append).toHaveBeenCalledWith('file', { uri: file.uri, name: 'a.csv', type: 'text/csv' });
});
