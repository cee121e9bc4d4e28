import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

/** One family per weight: Android does not select a bundled font file by `fontWeight`. */
export const fontFamilies = {
  regular: 'Quicksand_500Medium',
  medium: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
} as const;

export const fontAssets = {
  Quicksand_500Medium,
  Quicksand_600SemiBold,
  Quicksand_700Bold,
  ...MaterialIcons.font,
};
