import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.extraBold]: Inter_800ExtraBold,
  ...FontAwesome5.font,
};
