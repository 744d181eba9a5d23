import { render, screen } from '@testing-library/react-native';
import { NativeGradientView } from './NativeGradientView';

test('the native view fills its parent with the stops, from top left to bottom right', () => {
  render(<NativeGradientView stops={['#254AB0', '#172E6E']} />);

  expect(screen.root.props).toMatchObject({
    colors: [0xff254ab0, 0xff172e6e],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
    style: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  });
});
