import sharp from 'sharp';
import { writeMp4 } from './mp4-writer.ts';
import { createSilentAudioTrack, createVideoTrack } from './tracks.ts';

/** Sky top, sky bottom, sun, then the far, middle and near ground. */
const PALETTES = {
  sunset: ['#FBD3A0', '#EE8873', '#FFF1D0', '#B45F79', '#6F4470', '#3D2D55'],
  meadow: ['#BFE3F1', '#EFF8EF', '#FFFFFF', '#93C3A8', '#4E9273', '#245C4A'],
  snow: ['#D6E0EE', '#F8F5F3', '#FFDFAE', '#B3C1D7', '#8B9DBB', '#F1F5FA'],
  beach: ['#CFE9F7', '#FCF0D8', '#FFC861', '#7DB8CD', '#3E88AB', '#EBD29F'],
  night: ['#232C66', '#B56488', '#FFEBB5', '#4B4079', '#302A58', '#1A1837'],
  autumn: ['#FBE8C6', '#F4C077', '#FFFFFF', '#DB9146', '#B25D2A', '#6E381E'],
} as const;

export type Scene = keyof typeof PALETTES;

const VIDEO_WIDTH = 320;
const VIDEO_HEIGHT = 240;
const VIDEO_FRAME_COUNT = 12;

/** Draws a landscape as a JPEG. Each `variant` has its own hills, trees and sun. */
export function drawPicture(scene: Scene, variant = 0): Promise<Buffer> {
  return sharp(drawLandscape(scene, variant, 0))
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** Draws a silent MP4 video of the sun sinking over the landscape of `drawPicture`. */
export async function drawVideo(scene: Scene, variant: number, durationMs: number) {
  const frames = await Promise.all(
    Array.from({ length: VIDEO_FRAME_COUNT }, (_, index) =>
      sharp(drawLandscape(scene, variant, index * 24))
        .resize(VIDEO_WIDTH, VIDEO_HEIGHT)
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  const tracks = [
    createVideoTrack(frames, VIDEO_WIDTH, VIDEO_HEIGHT),
    createSilentAudioTrack(durationMs),
  ];
  return writeMp4({ brand: 'mp42', durationMs, tracks });
}

function drawLandscape(scene: Scene, variant: number, sunDescent: number): Buffer {
  const [skyTop, skyBottom, sun, farGround, middleGround, nearGround] = PALETTES[scene];
  let state = (variant + 1) * 7919 + scene.charCodeAt(1) * 104_729;
  const pickBetween = (minimum: number, maximum: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.round(minimum + ((state % 1000) / 1000) * (maximum - minimum));
  };
  const repeat = (count: number, draw: () => string) =>
    Array.from({ length: count }, draw).join('');

  const drawRidge = (baseline: number, amplitude: number, fill: string) => {
    const pickY = () => baseline + pickBetween(-amplitude, amplitude);
    const middleY = pickY();
    const outline = `M0 ${pickY()} C200 ${pickY() - amplitude} 380 ${middleY - amplitude} 600 ${middleY} S980 ${pickY() + amplitude} 1200 ${pickY()}`;
    return `<path d="${outline} V900 H0Z" fill="${fill}"/>`;
  };
  const drawStar = () =>
    `<circle cx="${pickBetween(0, 1200)}" cy="${pickBetween(0, 380)}" r="${pickBetween(1, 4)}" fill="${sun}" opacity=".8"/>`;
  const drawBird = () =>
    `<path d="M${pickBetween(250, 900)} ${pickBetween(110, 300)} q14 -16 28 0 q14 -16 28 0" fill="none" stroke="${middleGround}" stroke-width="5" stroke-linecap="round"/>`;
  const drawTree = () => {
    const scale = pickBetween(8, 15) / 10;
    return `<path transform="translate(${pickBetween(180, 1020)} 850) scale(${scale})" d="M0 -170 l30 62 h-14 l28 54 h-16 l24 54 h-104 l24 -54 h-16 l28 -54 h-14z" fill="${scene === 'snow' ? '#52688A' : nearGround}"/>`;
  };
  const sunPosition = `cx="${pickBetween(330, 870)}" cy="${pickBetween(200, 320) + sunDescent}"`;

  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2=".7">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    ${scene === 'night' ? repeat(50, drawStar) : ''}
    <circle ${sunPosition} r="135" fill="${sun}" opacity=".22"/>
    <circle ${sunPosition} r="86" fill="${sun}"/>
    ${scene === 'night' ? '' : repeat(variant % 4, drawBird)}
    ${drawRidge(490, 70, farGround)}
    ${drawRidge(640, 55, middleGround)}
    ${drawRidge(800, 25, nearGround)}
    ${scene === 'beach' ? '' : repeat((variant * 2) % 5, drawTree)}
  </svg>`);
}
