import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORDING_STOP_MS } from '@domain/media-limits';
import { useAdapters } from '@src/adapters/AdaptersContext';
import type { PickedMedia } from '@src/adapters/mediaPicker';
import { showSettingsDialog } from '@src/hooks/media/showSettingsDialog';
import { convertDecibelsToLevel, createWaveform } from '@src/models/chat/waveform';
import { showSnackbar } from '@src/ui';

const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_MS = 700;

export interface RecordingProgress {
  durationMs: number;
  levels: number[];
}

/** Records one voice message at a time. At 60 s it stops and calls `onRecorded` by itself. */
export function useVoiceRecording(onRecorded: (file: PickedMedia, waveform: number[]) => unknown) {
  const { t } = useTranslation('chat');
  const { voiceRecorder } = useAdapters();
  const recorder = voiceRecorder.useRecorder();
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  /** Guards against a second tap while the recorder starts or stops. */
  const phaseRef = useRef<'idle' | 'busy' | 'recording'>('idle');
  const isRecording = progress !== null;

  async function startRecording(): Promise<void> {
    if (phaseRef.current !== 'idle') return;
    phaseRef.current = 'busy';
    let hasStarted = false;
    try {
      if (!(await voiceRecorder.requestPermission()))
        return void showSettingsDialog('microphoneDenied');
      await recorder.startRecording();
      hasStarted = true;
      setProgress({ durationMs: 0, levels: [] });
    } catch {
      showSnackbar({ message: t('voice.failed') });
    } finally {
      phaseRef.current = hasStarted ? 'recording' : 'idle';
    }
  }

  async function endRecording(shouldSend: boolean): Promise<void> {
    if (phaseRef.current !== 'recording') return;
    phaseRef.current = 'busy';
    const waveform = createWaveform(progress?.levels ?? []);
    setProgress(null);
    try {
      const { durationMs } = recorder.getStatus();
      const uri = await recorder.stopRecording();
      if (!shouldSend) return;
      if (durationMs < MIN_DURATION_MS) return showSnackbar({ message: t('voice.tooShort') });
      await onRecorded({ kind: 'voice', uri, width: null, height: null, durationMs }, waveform);
    } catch {
      if (shouldSend) showSnackbar({ message: t('voice.failed') });
    } finally {
      phaseRef.current = 'idle';
    }
  }

  const sampleRecorder = useEffectEvent(() => {
    const { durationMs, decibels } = recorder.getStatus();
    const level = convertDecibelsToLevel(decibels);
    setProgress((current) => current && { durationMs, levels: [...current.levels, level] });
    if (durationMs >= RECORDING_STOP_MS) void endRecording(true);
  });
  const discardRecording = useEffectEvent(() => void endRecording(false));

  useEffect(() => {
    if (!isRecording) return;
    const interval = setInterval(() => sampleRecorder(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording]);

  useEffect(() => () => discardRecording(), []);

  return { progress, startRecording, endRecording };
}
