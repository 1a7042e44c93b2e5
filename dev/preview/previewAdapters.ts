import type { Adapters } from '@src/adapters/adapters';
import { phoneBilling } from '@src/adapters/phoneBilling';
import { phoneDatabases } from '@src/adapters/phoneDatabases';
import { phoneReceiptReader } from '@src/adapters/phoneReceiptReader';
import { phoneVoiceRecorder } from '@src/adapters/phoneVoiceRecorder';

import { previewBackgroundTask } from './previewBackgroundTask';
import { previewCamera } from './previewCamera';
import { previewDatePicker } from './previewDatePicker';
import { previewDeepLinks } from './previewDeepLinks';
import { previewFiles } from './previewFiles';
import { previewMediaPicker } from './previewMediaPicker';
import { createPreviewNetwork } from './previewNetwork';
import { previewNotifications } from './previewNotifications';
import { previewQrScanner } from './previewQrScanner';
import { previewSharing } from './previewSharing';
import { previewTokenStorage } from './previewTokenStorage';

export function createPreviewAdapters(apiUrl: string): Adapters {
  return {
    backgroundTask: previewBackgroundTask,
    billing: phoneBilling,
    camera: previewCamera,
    databases: phoneDatabases,
    datePicker: previewDatePicker,
    deepLinks: previewDeepLinks,
    files: previewFiles,
    mediaPicker: previewMediaPicker,
    network: createPreviewNetwork(apiUrl),
    notifications: previewNotifications,
    qrScanner: previewQrScanner,
    receiptReader: phoneReceiptReader,
    sharing: previewSharing,
    signInMethods: [],
    tokenStorage: previewTokenStorage,
    voiceRecorder: phoneVoiceRecorder,
  };
}
