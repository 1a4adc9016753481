import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

test('a screen that fails to draw can be started again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Screen = jest.fn(() => {
    throw new Error('Cannot draw');
  });
  render(<Screen />, { wrapper: CrashBoundary });
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();

  Screen.mockReturnValue(<Text>Cases</Text>);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Cases')).toBeOnTheScreen();
});
