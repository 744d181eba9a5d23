import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorNotice } from './ErrorNotice';

test('a screen reader announces the message when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(<ErrorNotice message={undefined} />);

  rerender(<ErrorNotice message="Đang mất mạng" />);

  expect(announce.mock.calls).toEqual([['Đang mất mạng']]);
});
