import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const sourceUri = 'content://downloads/1';
const localUri = 'file:///cache/1/document';

function pickFileOfSize(size: number | null): void {
  jest.mocked(pick).mockResolvedValue([{ uri: sourceUri, name: 'hàng.csv', size }] as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  pickFileOfSize(3);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
  jest.mocked(stat).mockResolvedValue({ size: 3 } as never);
  jest.mocked(readFile).mockResolvedValue('YSxi');
});

test('returns the content and deletes the local copy', async () => {
  expect(await nativeDocumentPicker.pickDocument(3)).toEqual({ name: 'hàng.csv', base64: 'YSxi' });
  expect(unlink).toHaveBeenCalledWith(localUri);
});

test('resolves to undefined when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickDocument(3)).toBeUndefined();
});

test.each([3, null])('an oversized file whose reported size is %s is rejected unread', async size => {
  pickFileOfSize(size);

  await expect(nativeDocumentPicker.pickDocument(2)).rejects.toMatchObject({ code: 'document_too_large' });
  expect(readFile).not.toHaveBeenCalled();
});

test('a failed copy rejects with document_unreadable', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No network' }]);

  await expect(nativeDocumentPicker.pickDocument(3)).rejects.toMatchObject({ code: 'document_unreadable' });
});
