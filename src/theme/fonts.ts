import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { NotoSerifSC_700Bold } from '@expo-google-fonts/noto-serif-sc/700Bold';
import { NotoSerifTC_700Bold } from '@expo-google-fonts/noto-serif-tc/700Bold';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { isLoaded, loadAsync, type FontSource } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';

import type { Language } from '@domain/fields';

import type { ThemeName } from './tokens';
import { getFontSet, type FontFamily, type FontSet } from './typography';

const FONT_SOURCES: Record<FontFamily, FontSource> = {
  IBMPlexMono_500Medium,
  NotoSerifSC_700Bold,
  NotoSerifTC_700Bold,
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_600SemiBold,
  SourceSerif4_400Regular,
  SourceSerif4_600SemiBold,
};

/**
 * Loads only the fonts of `themeName` in `language`, since each Chinese serif is over 10 MB.
 * Resolves to false on failure: the app then stays usable in its previous or the system font.
 */
export async function loadThemeFonts(themeName: ThemeName, language: Language): Promise<boolean> {
  const families = Object.values(getFontSet(themeName, language));
  try {
    await loadAsync(Object.fromEntries(families.map((family) => [family, FONT_SOURCES[family]])));
    return true;
  } catch (error) {
    console.warn(`Fonts of themeName ${themeName}, language ${language} failed to load`, error);
    return false;
  }
}

/** Returns the requested font set once it has loaded, and the previous one (or null) until then. */
export function useFontSet(themeName: ThemeName, language: Language): FontSet | null {
  const requestedFontSet = useMemo(() => getFontSet(themeName, language), [themeName, language]);
  const [loadedFontSet, setLoadedFontSet] = useState<FontSet | null>(null);
  if (loadedFontSet !== requestedFontSet && Object.values(requestedFontSet).every(isLoaded)) {
    setLoadedFontSet(requestedFontSet);
  }
  const isReady = loadedFontSet === requestedFontSet;

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    void loadThemeFonts(themeName, language).then((hasLoaded) => {
      if (hasLoaded && isCurrent) setLoadedFontSet(requestedFontSet);
    });
    return () => {
      isCurrent = false;
    };
  }, [isReady, language, requestedFontSet, themeName]);

  return loadedFontSet;
}
