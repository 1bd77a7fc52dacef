import { clearPendingShare, recordIncomingShare, useImportFileStore } from './import-file-store';

afterEach(clearPendingShare);

test.each([
  ['arrivage://expo-sharing', { openedUri: null }],
  ['content://downloads/document/12', { openedUri: 'content://downloads/document/12' }],
  ['file:///Inbox/cards.csv', { openedUri: 'file:///Inbox/cards.csv' }],
  ['arrivage://cards/base1-4', null],
  ['arrivage://search?query=file://expo-sharing', null],
])('the URL %s leaves the pending share %j', (url, expectedShare) => {
  const isShare = recordIncomingShare(url);

  expect(useImportFileStore.getState().pendingShare).toEqual(expectedShare);
  expect(isShare).toBe(expectedShare !== null);
});
