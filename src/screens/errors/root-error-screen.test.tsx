import { fireEvent, render, screen } from '@testing-library/react-native';

import { RootErrorScreen } from './root-error-screen';

test('offers a retry without any provider of the root layout', () => {
  const retry = jest.fn();
  render(<RootErrorScreen error={new Error('render failed')} retry={retry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));

  expect(retry).toHaveBeenCalledTimes(1);
});
