import { LANGUAGES, type Language } from '@src/i18n/languages';

import timeZoneNames from './timeZoneNames.json';

// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames, so the names are bundled.
// A city row is its region code followed by one name per language.
const CITIES: Record<string, string[] | undefined> = timeZoneNames.cities;
const REGIONS: Record<string, string[] | undefined> = timeZoneNames.regions;
const ALIASES: Record<string, string | undefined> = timeZoneNames.aliases;

/** Listed first, with large cities that people search for but that name no zone. */
const COMMON_ZONES: Record<string, string | undefined> = {
  'Asia/Shanghai':
    'Beijing Guangzhou Shenzhen Chengdu Chongqing Hangzhou Nanjing Wuhan Tianjin Xian 北京 广州 廣州 深圳 成都 重庆 重慶 杭州 南京 武汉 武漢 天津 西安',
  'Asia/Hong_Kong': '',
  'Asia/Taipei': 'Kaohsiung Taichung 臺北 臺灣 高雄 台中',
  'Asia/Singapore': '',
  'Asia/Kuala_Lumpur': 'Penang 槟城 檳城',
  'Asia/Tokyo': 'Osaka Kyoto 大阪 京都',
  'Asia/Kolkata': 'Delhi Mumbai Bengaluru Bangalore 德里 孟买 孟買',
  'Australia/Sydney': 'Canberra 堪培拉 坎培拉 澳洲',
  'Pacific/Auckland': 'Wellington Christchurch 惠灵顿 威靈頓',
  'Europe/London':
    'UK Britain England Scotland Manchester Edinburgh 曼彻斯特 曼徹斯特 爱丁堡 愛丁堡',
  'Europe/Paris': '',
  'Europe/Berlin': 'Frankfurt Munich 法兰克福 法蘭克福 慕尼黑',
  'America/New_York': 'USA Eastern Boston Washington Miami Atlanta 波士顿 波士頓 华盛顿 華盛頓',
  'America/Chicago': 'USA Central Houston Dallas 休斯敦 休士頓',
  'America/Los_Angeles':
    'USA Pacific San Francisco Seattle California 旧金山 舊金山 西雅图 西雅圖 加州',
  'America/Toronto': 'Montreal Ottawa 蒙特利尔 蒙特婁 渥太华 渥太華',
  'America/Vancouver': '',
};

const ALL_ZONES = [...new Set([...Object.keys(COMMON_ZONES), ...Object.keys(CITIES)])];

function getCityRow(zone: string): string[] {
  return CITIES[ALIASES[zone] ?? zone] ?? [];
}

function getRegionNames(zone: string): string[] {
  return REGIONS[getCityRow(zone)[0] ?? ''] ?? [];
}

/** Removes case, diacritics, spaces and punctuation, so that "sao paulo" equals "São Paulo". */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_.'’-]/g, '');
}

/** Returns the city that names `zone`, or the last part of the IANA name for an unlisted zone. */
export function getZoneCity(zone: string, language: Language): string {
  const fallbackName = zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return getCityRow(zone)[LANGUAGES.indexOf(language) + 1] ?? fallbackName;
}

export function getZoneRegion(zone: string, language: Language): string | null {
  return getRegionNames(zone)[LANGUAGES.indexOf(language)] ?? null;
}

/**
 * Lists the zones whose city, region or IANA name contains `query` in any language.
 * `preferredZones` come first, then the common zones, then the rest by IANA name.
 */
export function searchZones(query: string, preferredZones: string[]): string[] {
  const replacedZones = new Set(preferredZones.map((zone) => ALIASES[zone]));
  const zones = [...new Set([...preferredZones, ...ALL_ZONES])].filter(
    (zone) => !replacedZones.has(zone),
  );
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return zones;
  return zones.filter((zone) => {
    const names = [zone, ...getCityRow(zone).slice(1), ...getRegionNames(zone), COMMON_ZONES[zone]];
    return normalizeName(names.join('|')).includes(normalizedQuery);
  });
}
