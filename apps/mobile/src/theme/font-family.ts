/** The expo-font config plugin embeds the four weights in the native build. */
export const FONT_FAMILY = 'Inter';
