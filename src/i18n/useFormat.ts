import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { isSameValue } from '@domain/values';

import { createFormatter, type FormatSettings, type Formatter } from './formatter';
import { getLanguage, i18n } from './i18n';

const MONDAY = 1;

function readFormatSettings(): FormatSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    language: getLanguage(),
    regionCode: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock,
    // expo-localization numbers weekdays from 1 (Sunday).
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY,
  };
}

function createState(settings: FormatSettings) {
  return { settings, formatter: createFormatter(settings, i18n.getFixedT(settings.language)) };
}

// One shared formatter: a list row neither reads native settings nor builds its own caches.
const useFormatterStore = create(() => createState(readFormatSettings()));

function refreshFormatter(): void {
  const settings = readFormatSettings();
  if (isSameValue(settings, useFormatterStore.getState().settings)) return;
  useFormatterStore.setState(createState(settings));
}

i18n.on('languageChanged', refreshFormatter);
// The region and the clock format change in the system's settings, while the app is inactive.
AppState.addEventListener('change', refreshFormatter);

/** Returns the current formatter, for code outside React. */
export function getFormatter(): Formatter {
  return useFormatterStore.getState().formatter;
}

/** Returns the formatter for the interface language and the device's region and clock format. */
export function useFormat(): Formatter {
  return useFormatterStore((state) => state.formatter);
}
