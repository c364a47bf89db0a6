import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test('a line cannot break between a number and its unit', () => {
  render(<Text>250 mcg for 12 weeks</Text>);

  expect(screen.getByText(/250/).props.children).toBe('250\u00A0mcg for 12 weeks');
});
