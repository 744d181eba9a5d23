import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('passes the document as the data URI that the library recognizes', () => {
  const onError = jest.fn();

  render(
    <NativePdfViewer file={{ name: 'a.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' }} onError={onError} />,
  );

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({
    source: { uri: 'data:application/pdf;base64,JVBERg==', cacheFileName: 'viewer.pdf' },
    onError,
  });
});
