import { render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';

import { DiagonalGradient } from './DiagonalGradient';

const COLORS = ['#0E5F72', '#FFFFFF'];
const STYLE = { position: 'absolute', borderRadius: 20 };

it('draws its colors from the top left to the bottom right', () => {
  render(<DiagonalGradient colors={COLORS} style={STYLE} />);
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: COLORS,
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
});

it('clips to the border radius of its style', () => {
  render(<DiagonalGradient colors={COLORS} style={STYLE} />);
  expect(screen.root).toHaveStyle({ ...STYLE, overflow: 'hidden' });
});
