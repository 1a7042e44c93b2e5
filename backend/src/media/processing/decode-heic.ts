import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

const DECODE_TIMEOUT_MS = 60_000;

// Inline, so that the worker starts the same way from TypeScript sources and from the build.
const WORKER_SOURCE = `
  const { readFileSync } = require('node:fs');
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoderPath)({ buffer: readFileSync(workerData.filePath) }).then((image) =>
    parentPort.postMessage(image, [image.data.buffer]),
  );
`;

const decoderPath = createRequire(import.meta.url).resolve('heic-decode');
let previousDecode: Promise<unknown> = Promise.resolve();

/**
 * Decodes on a worker thread, since the WebAssembly decoder blocks for seconds. Files are decoded
 * one at a time, which bounds memory, and the worker's exit returns that memory.
 */
export function decodeHeic(filePath: string): Promise<RgbaImage> {
  const decode = previousDecode.then(() => runWorker(filePath));
  previousDecode = decode.then(
    () => undefined,
    () => undefined,
  );
  return decode;
}

async function runWorker(filePath: string): Promise<RgbaImage> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { decoderPath, filePath },
  });
  try {
    const [image] = await once(worker, 'message', {
      signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
    });
    return image;
  } finally {
    await worker.terminate();
  }
}
