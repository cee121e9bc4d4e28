import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { ThemeProvider } from '@/theme';
import { ScreenErrorBoundary } from '../ScreenErrorBoundary';

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ScreenErrorBoundary>
      <FailingScreen />
    </ScreenErrorBoundary>,
    { wrapper: ThemeProvider },
  );
  return fault;
}

describe('ScreenErrorBoundary', () => {
  it('replaces a screen that throws with an explanation', () => {
    renderFailingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the screen again on Retry', () => {
    const fault = renderFailingScreen();
    fault.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
