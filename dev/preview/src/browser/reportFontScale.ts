import { Dimensions } from 'react-native';

/** react-native-web always reports a `fontScale` of 1; screenshots with large text store theirs. */
export function reportFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
