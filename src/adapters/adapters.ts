import type { ComponentType } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Databases } from './databases';
import type { DatePicker } from './datePicker';
import type { DeepLinks } from './deepLinks';
import type { Files } from './files';
import type { MediaPicker } from './mediaPicker';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { QrScanner } from './qrScanner';
import type { DeviceReceiptReader } from './receiptReader';
import type { Sharing } from './sharing';
import type { SignInMethod } from './signInMethod';
import type { TokenStorage } from './tokenStorage';
import type { VoiceRecorder } from './voiceRecorder';

/** What differs between a phone, the browser preview and a test. */
export interface Adapters {
  backgroundTask: BackgroundTask;
  billing: Billing;
  camera: Camera;
  databases: Databases;
  datePicker: DatePicker;
  deepLinks: DeepLinks;
  files: Files;
  mediaPicker: MediaPicker;
  network: Network;
  notifications: Notifications;
  qrScanner: QrScanner;
  receiptReader: DeviceReceiptReader;
  sharing: Sharing;
  /** Drawn below the sign-in buttons. */
  SignInAccessory?: ComponentType;
  signInMethods: SignInMethod[];
  tokenStorage: TokenStorage;
  voiceRecorder: VoiceRecorder;
}
