import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';

import type { Recorder, VoiceRecorder } from './voiceRecorder';

const SILENCE_DECIBELS = -160;

function useRecorder(): Recorder {
  // Mono AAC in an M4A file on both platforms: a minute is about 480 KB.
  const recorder = useAudioRecorder({
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });
  return useMemo(
    () => ({
      async startRecording() {
        // By default iOS keeps other apps' music playing, which would be recorded too.
        await setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        });
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      getStatus() {
        const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        return { durationMs: durationMillis, decibels: metering };
      },
      async stopRecording() {
        await recorder.stop();
        // While recording is allowed, iOS plays through the earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        if (!recorder.uri) throw new Error('The audio recorder stopped without a uri');
        return recorder.uri;
      },
    }),
    [recorder],
  );
}

export const phoneVoiceRecorder: VoiceRecorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
