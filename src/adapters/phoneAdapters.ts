import type { Adapters } from './adapters';
import { phoneBackgroundTask } from './phoneBackgroundTask';
import { phoneBilling } from './phoneBilling';
import { phoneCamera } from './phoneCamera';
import { phoneDatabases } from './phoneDatabases';
import { phoneDatePicker } from './phoneDatePicker';
import { phoneDeepLinks } from './phoneDeepLinks';
import { phoneFiles } from './phoneFiles';
import { phoneMediaPicker } from './phoneMediaPicker';
import { createPhoneNetwork } from './phoneNetwork';
import { phoneNotifications } from './phoneNotifications';
import { phoneQrScanner } from './phoneQrScanner';
import { phoneReceiptReader } from './phoneReceiptReader';
import { phoneSharing } from './phoneSharing';
import { listPhoneSignInMethods } from './phoneSignInMethods';
import { phoneTokenStorage } from './phoneTokenStorage';
import { phoneVoiceRecorder } from './phoneVoiceRecorder';

export function createPhoneAdapters(apiUrl: string): Adapters {
  return {
    backgroundTask: phoneBackgroundTask,
    billing: phoneBilling,
    camera: phoneCamera,
    databases: phoneDatabases,
    datePicker: phoneDatePicker,
    deepLinks: phoneDeepLinks,
    files: phoneFiles,
    mediaPicker: phoneMediaPicker,
    network: createPhoneNetwork(apiUrl),
    notifications: phoneNotifications,
    qrScanner: phoneQrScanner,
    receiptReader: phoneReceiptReader,
    sharing: phoneSharing,
    signInMethods: listPhoneSignInMethods(),
    tokenStorage: phoneTokenStorage,
    voiceRecorder: phoneVoiceRecorder,
  };
}
