function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the opaque '#RRGGBB' colour of `foreground` drawn at `opacity` over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const hexChannels = parseChannels(foreground).map((channel, index) => {
    const blended = channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity);
    return Math.round(blended).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('').toUpperCase()}`;
}
