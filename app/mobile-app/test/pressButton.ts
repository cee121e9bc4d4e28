import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushAsyncWork();
}
