import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

test('resolves to a local copy of the picked document', async () => {
  pick.mockResolvedValue([{ uri: 'content://mail/1' }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///a' },
  ]);

  expect(await documentPicker.pickDocument()).toBe('file:///a');
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the copy fails', async () => {
  pick.mockResolvedValue([{ uri: 'content://mail/1' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
});
