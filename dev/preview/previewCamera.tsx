import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { Camera, ViewfinderProps } from '@src/adapters/camera';

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function requestAccess(constraints: MediaStreamConstraints): Promise<boolean> {
  return navigator.mediaDevices
    .getUserMedia(constraints)
    .then(stopTracks)
    .then(
      () => true,
      () => false,
    );
}

function captureFrame(video: HTMLVideoElement, quality: number) {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height };
}

/** expo-camera cannot record in a browser. This one records with `MediaRecorder`, without sound. */
function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode } });
    opening.then(
      (stream) => videoRef.current && Object.assign(videoRef.current, { srcObject: stream }),
      () => reportError(),
    );
    return () => void opening.then(stopTracks, () => undefined);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePictureAsync: async ({ quality }) =>
      captureFrame(videoRef.current as HTMLVideoElement, quality),
    recordAsync: ({ maxDuration }) =>
      new Promise((resolve) => {
        const recorder = new MediaRecorder(videoRef.current?.srcObject as MediaStream);
        const timer = setTimeout(() => recorder.stop(), maxDuration * 1000);
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve({ uri: URL.createObjectURL(data) });
        };
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const previewCamera: Camera = {
  Viewfinder,
  requestCameraPermission: () => requestAccess({ video: true }),
  hasCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
  requestMicrophonePermission: () => requestAccess({ audio: true }),
};
