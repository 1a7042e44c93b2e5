import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import QrDecoder from './QrDecoder';

const MAX_WIDTH = 1200;

interface Job {
  image: { id: number; dataUri: string };
  resolve: (text: string | null) => void;
}

const useQueue = create(() => ({ jobs: [] as Job[], nextId: 0 }));

async function finishJob(id: number, text: string | null): Promise<void> {
  const { jobs } = useQueue.getState();
  jobs.find(({ image }) => image.id === id)?.resolve(text);
  useQueue.setState({ jobs: jobs.filter(({ image }) => image.id !== id) });
}

function cancelJobs(): void {
  for (const { image } of useQueue.getState().jobs) void finishJob(image.id, null);
}

export function decodeDataUri(dataUri: string): Promise<string | null> {
  return new Promise((resolve) =>
    useQueue.setState(({ jobs, nextId }) => ({
      jobs: [...jobs, { image: { id: nextId, dataUri }, resolve }],
      nextId: nextId + 1,
    })),
  );
}

export async function decodeImage(uri: string): Promise<string | null> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const image =
    original.width > MAX_WIDTH
      ? await ImageManipulator.manipulate(original).resize({ width: MAX_WIDTH }).renderAsync()
      : original;
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, base64: true });
  return decodeDataUri(`data:image/jpeg;base64,${base64}`);
}

/** Decodes the queued images one at a time. */
export function DecoderView() {
  const image = useQueue(({ jobs }) => jobs[0]?.image ?? null);
  useEffect(() => cancelJobs, []);
  return (
    <View aria-hidden pointerEvents="none" className="absolute h-px w-px overflow-hidden opacity-0">
      <QrDecoder image={image} onResult={finishJob} />
    </View>
  );
}
