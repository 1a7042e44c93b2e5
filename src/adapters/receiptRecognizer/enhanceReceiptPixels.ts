import { BACKGROUND_SIGMA_RATIO, type Enhancement } from '@domain/receipt-reading';

const WHITE = 255;
const RGBA_LENGTH = 4;
const BLUR_ITERATION_COUNT = 3;

/** Exponential smoothing of `count` values that are `stride` apart. */
function smoothLine(
  values: Float32Array,
  start: number,
  stride: number,
  count: number,
  decay: number,
) {
  let average = values[start] ?? 0;
  for (let step = 0, index = start; step < count; step += 1, index += stride) {
    average = average * decay + (values[index] ?? 0) * (1 - decay);
    values[index] = average;
  }
}

/** Approximates a Gaussian blur in linear time. iOS web views have no canvas blur filter. */
function blurValues(source: Float32Array, width: number, sigma: number): Float32Array {
  const values = source.slice();
  const height = values.length / width;
  // Smoothing forwards and backwards has a variance of 2 * decay / (1 - decay)^2.
  const variance = sigma ** 2 / BLUR_ITERATION_COUNT;
  const decay = (variance + 1 - Math.sqrt(2 * variance + 1)) / variance;
  for (let iteration = 0; iteration < BLUR_ITERATION_COUNT; iteration += 1) {
    for (let row = 0; row < height; row += 1) {
      smoothLine(values, row * width, 1, width, decay);
      smoothLine(values, (row + 1) * width - 1, -1, width, decay);
    }
    for (let column = 0; column < width; column += 1) {
      smoothLine(values, column, width, height, decay);
      smoothLine(values, (height - 1) * width + column, -width, height, decay);
    }
  }
  return values;
}

/** Makes opaque RGBA `data` grey in place, without shadows, and with darker print. */
export function enhanceReceiptPixels(
  { data, width }: Pick<ImageData, 'data' | 'width'>,
  { blurSigma, contrast }: Enhancement,
): void {
  const luminance = new Float32Array(data.length / RGBA_LENGTH).map((_, index) => {
    const offset = index * RGBA_LENGTH;
    return (
      0.21 * (data[offset] ?? 0) + 0.72 * (data[offset + 1] ?? 0) + 0.07 * (data[offset + 2] ?? 0)
    );
  });
  const foreground = blurValues(luminance, width, blurSigma);
  const background = blurValues(foreground, width, width * BACKGROUND_SIGMA_RATIO);
  foreground.forEach((value, index) => {
    const darkness = 1 - value / Math.max(background[index] ?? WHITE, 1);
    const offset = index * RGBA_LENGTH;
    data[offset] = data[offset + 1] = data[offset + 2] = WHITE * (1 - darkness * contrast);
  });
}
