import { AccessibilityInfo, Platform } from 'react-native';
import { render } from '@testing-library/react-native';
import { ThemeProvider } from '@/theme';
import { TextField } from '../TextField';

describe('TextField', () => {
  it('announces its error only on iOS, which has no live regions', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

    render(<TextField label="Name" errorMessage="Enter a name." />, { wrapper: ThemeProvider });

    expect(announce.mock.calls).toEqual(
      Platform.OS === 'ios' ? [['Enter a name.', { queue: true }]] : [],
    );
  });
});
