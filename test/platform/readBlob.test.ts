import NativeBlob from 'react-native/Libraries/Blob/Blob';
import BlobManager from 'react-native/Libraries/Blob/BlobManager';
import NativeFileReader from 'react-native/Libraries/Blob/FileReader';
import decoder from 'react-native/Libraries/Blob/NativeFileReaderModule';
import { MAX_REPLY_BYTES } from '@lib/sources/http';
import { readBlob } from '@platform/readBlob';

// The phone's own Blob, FileReader and Response run in place of Node's, over a stand-in for the native decoder.
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({ readAsText: jest.fn() }));
Object.assign(globalThis, { Blob: NativeBlob, FileReader: NativeFileReader });
globalThis.Response = jest.requireActual('whatwg-fetch').Response;

const replyOf = (size) => BlobManager.createFromOptions({ blobId: 'reply', offset: 0, size });

beforeEach(() => void decoder.readAsText.mockReset());

test('a reply up to the limit is decoded whole, as UTF-8', async () => {
  decoder.readAsText.mockResolvedValue('Concepción');
  expect(await readBlob(replyOf(MAX_REPLY_BYTES))).toBe('Concepción');
  expect(decoder.readAsText.mock.calls).toEqual([
    [expect.objectContaining({ blobId: 'reply', offset: 0, size: MAX_REPLY_BYTES }), 'utf-8'],
  ]);
});

test('a reply with no body is empty text', async () => {
  expect(await readBlob(null)).toBe('');
});

test('a reply that unzips to over the limit is refused before it is decoded', async () => {
  await expect(readBlob(replyOf(MAX_REPLY_BYTES + 1))).rejects.toMatchObject({ kind: 'oversized' });
  expect(decoder.readAsText).not.toHaveBeenCalled();
});

test.each([
  ['gives nothing, as iOS does for bytes that are not UTF-8', async () => null],
  ['fails', () => Promise.reject(new Error('The specified blob is invalid'))],
])('a reply is unreadable when the decoder %s', async (_, decode) => {
  decoder.readAsText.mockImplementation(decode);
  await expect(readBlob(replyOf(10))).rejects.toMatchObject({ kind: 'unreadable' });
  expect(decoder.readAsText).toHaveBeenCalledTimes(1);
});
