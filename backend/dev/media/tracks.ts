import { createBox, createFullBox, encodeUint16, encodeUint32 } from './mp4-writer.ts';
import type { Mp4Track } from './mp4-writer.ts';

const MACROBLOCK_SIZE = 16;
const AAC_FRAME_MS = 64;
const SILENT_AAC_FRAME = Buffer.from('00c800802380', 'hex');

/** Elementary stream descriptor for AAC-LC, 16 kHz, mono. */
const AAC_DESCRIPTOR = Buffer.from('031900000004114015000000000003e8000003e805021408060102', 'hex');

/** Red, green and blue weights and the offset of each BT.601 component. */
const LUMA = [0.257, 0.504, 0.098, 16] as const;
const BLUE_CHROMA = [-0.148, -0.291, 0.439, 128] as const;
const RED_CHROMA = [0.439, -0.368, -0.071, 128] as const;

export function createSilentAudioTrack(durationMs: number): Mp4Track {
  return {
    handlerType: 'soun',
    sampleEntry: createBox(
      'mp4a',
      encodeUint16(0, 0, 0, 1, 0, 0, 0, 0, 1, 16, 0, 0, 16_000, 0),
      createFullBox('esds', AAC_DESCRIPTOR),
    ),
    samples: Array.from({ length: Math.ceil(durationMs / AAC_FRAME_MS) }, () => SILENT_AAC_FRAME),
  };
}

/**
 * Encodes RGB `frames` as H.264 made only of uncompressed (I_PCM) macroblocks, which every player
 * decodes and which needs no encoder. `width` and `height` are multiples of 16.
 */
export function createVideoTrack(frames: Buffer[], width: number, height: number): Mp4Track {
  const sizeCodes = [width, height].map((size) => encodeGolomb(size / MACROBLOCK_SIZE - 1));
  // Constrained Baseline profile, level 3, with every optional feature off.
  const profile = Buffer.from([66, 0xc0, 30]);
  const sequenceParameters = Buffer.concat([
    Buffer.from([0x67]),
    profile,
    packBits(`1 1 011 010 0 ${sizeCodes.join('')} 1 1 0 0 1`),
  ]);
  const pictureParameters = Buffer.from('68ce3880', 'hex');
  const configurationBox = createBox(
    'avcC',
    Buffer.from([1, ...profile, 0xff, 0xe1]),
    encodeUint16(sequenceParameters.length),
    sequenceParameters,
    Buffer.from([1]),
    encodeUint16(pictureParameters.length),
    pictureParameters,
  );
  return {
    handlerType: 'vide',
    width,
    height,
    sampleEntry: createBox(
      'avc1',
      encodeUint16(0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, width, height, 72, 0, 72, 0, 0, 0, 1),
      Buffer.alloc(32),
      encodeUint16(24, 0xffff),
      configurationBox,
    ),
    samples: frames.map((frame, index) => encodeKeyFrame(frame, width, height, index)),
  };
}

function encodeKeyFrame(frame: Buffer, width: number, height: number, frameIndex: number): Buffer {
  const sampleBlock = (weights: readonly [number, number, number, number], step: number) => {
    const [red, green, blue, offset] = weights;
    const size = MACROBLOCK_SIZE / step;
    return (left: number, top: number) =>
      new Uint8Array(size * size).map((_, index) => {
        const y = top + Math.floor(index / size) * step;
        const pixel = (y * width + left + (index % size) * step) * 3;
        const readChannel = (channel: number) => frame.readUInt8(pixel + channel);
        return red * readChannel(0) + green * readChannel(1) + blue * readChannel(2) + offset;
      });
  };
  const samplers = [sampleBlock(LUMA, 1), sampleBlock(BLUE_CHROMA, 2), sampleBlock(RED_CHROMA, 2)];

  const sliceHeader = `01100101 1 ${encodeGolomb(7)} 1 0000 ${encodeGolomb(frameIndex % 2)} 0 0 1`;
  const pcmType = encodeGolomb(25);
  const parts: Uint8Array[] = [];
  for (let top = 0; top < height; top += MACROBLOCK_SIZE) {
    for (let left = 0; left < width; left += MACROBLOCK_SIZE) {
      parts.push(packBits(parts.length === 0 ? sliceHeader + pcmType : pcmType));
      parts.push(...samplers.map((sample) => sample(left, top)));
    }
  }
  const slice = Buffer.concat([...parts, packBits('1')]);
  return Buffer.concat([encodeUint32(slice.length), slice]);
}

/** Returns the unsigned exponential-Golomb code of `value` as binary digits. */
function encodeGolomb(value: number): string {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
}

/** Packs binary digits into bytes, ignoring spaces and padding the last byte with zeros. */
function packBits(digits: string): Buffer {
  const bytes = digits.replaceAll(' ', '').match(/.{1,8}/g) ?? [];
  return Buffer.from(bytes.map((byte) => Number.parseInt(byte.padEnd(8, '0'), 2)));
}
