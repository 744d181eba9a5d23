import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeFileSharing } from './nativeFileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache', writeFile: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file from the cache directory, under a name that cannot leave it', async () => {
  await nativeFileSharing.shareFile({ name: '../book 1.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' });

  expect(writeFile).toHaveBeenCalledWith('/cache/.._book_1.pdf', 'JVBERg==', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/.._book_1.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
