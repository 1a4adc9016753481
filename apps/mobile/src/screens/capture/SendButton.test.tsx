import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SendButton } from './SendButton';

jest.useFakeTimers();
jest.mock('../../utils/useIsOnline', () => ({ useIsOnline: () => true }));

const Upload = () => {
  const [isPending, setIsPending] = useState(false);
  return (
    <SendButton
      label="Analyze"
      draft={{ pages: [] }}
      sending={{ isPending, uploadedShare: 0.2, cancel: () => setIsPending(false) }}
      onPress={() => setIsPending(true)}
    />
  );
};

test('a double tap sends without canceling, and cancels without sending again', async () => {
  render(<Upload />);
  for (const name of ['Cancel', 'Analyze']) {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});
