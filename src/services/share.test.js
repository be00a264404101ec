import { Platform } from 'react-native';
import { mockTurboModules } from '../../test/mockTurboModules';

const FILE = {
  uri: 'file:///cache/Caf%C3%A9%20floor.pdf',
  mimeType: 'application/pdf',
  title: 'Café floor',
};
const open = jest.fn();

// Only the native module is replaced, so react-native-share builds the options.
mockTurboModules({
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open,
  },
});
const { share } = require('./share');

beforeEach(() => {
  open.mockReset().mockResolvedValue({ success: true });
});

test.each([
  ['ios', { urls: [FILE.uri] }],
  ['android', { url: FILE.uri, type: FILE.mimeType }],
])('%s receives the file URI unchanged', async (platform, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await share.shareFile(FILE);
  expect(open.mock.calls[0][0]).toMatchObject(expectedOptions);
});

test('resolves to true once an app is chosen', async () => {
  expect(await share.shareFile(FILE)).toBe(true);
});

test('resolves to false when the sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await share.shareFile(FILE)).toBe(false);
});

test('rejects when the sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareFile(FILE)).rejects.toThrow('not_available');
});
