import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

// On web, Metro resolves a font module to its URL.
const FONT_URLS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

// expo-font registers each file as its own family without a weight, so `fontWeight` could not
// select both the Inter face and the weight of the Chinese fallback.
for (const [weight, url] of Object.entries(FONT_URLS_BY_WEIGHT)) {
  document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, display: 'swap' }));
}

export const FONT_FAMILY = 'Inter, "PingFang SC", "Noto Sans CJK SC", sans-serif';
