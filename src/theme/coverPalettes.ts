export interface CoverPalette {
  sky: readonly [string, string];
  sun: string;
  /** Far, middle and near. */
  hills: readonly [string, string, string];
}

/** Meadow, sunset, coast, night, dunes and snow. A space's `coverPreset` indexes this list. */
export const COVER_PALETTES = [
  { sky: ['#C6E6F0', '#EAF6EA'], sun: '#FFFFFF', hills: ['#8FC1A9', '#4F9477', '#27604F'] },
  { sky: ['#FBD5A5', '#F0926F'], sun: '#FFF2D2', hills: ['#B6607A', '#6F4570', '#3F2F57'] },
  { sky: ['#D3EBF6', '#FAEBCF'], sun: '#FFC966', hills: ['#7FB6CB', '#3E87A8', '#E9D0A0'] },
  { sky: ['#2C356E', '#B9688A'], sun: '#FFE9B8', hills: ['#4B3F7A', '#2F2B58', '#1B1A3A'] },
  { sky: ['#F9E3C2', '#F3BE78'], sun: '#FFFFFF', hills: ['#D98F45', '#B05F2D', '#6E3A22'] },
  { sky: ['#DAE4F0', '#F6F0EE'], sun: '#FFE0AE', hills: ['#B5C4D8', '#879CBA', '#F4F7FB'] },
] as const satisfies readonly CoverPalette[];
