import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { typography as typographyTokens } from './tokens';

export const fontAssets = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

// Each weight is loaded as its own family. With fontWeight set too, Android uses the system font.
const FONT_FAMILY_BY_WEIGHT = {
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

export const typography = Object.fromEntries(
  Object.entries(typographyTokens).map(([variant, { fontWeight, ...style }]) => [
    variant,
    { ...style, fontFamily: FONT_FAMILY_BY_WEIGHT[fontWeight] },
  ])
);
