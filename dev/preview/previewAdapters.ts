import type { Adapters } from '@src/adapters/adapters';
import { phoneBilling } from '@src/adapters/phoneBilling';
import { phoneDatabases } from '@src/adapters/phoneDatabases';
import { phoneReceiptReader } from '@src/adapters/phoneReceiptReader';
import { phoneVoiceRecorder } from '@src/adapters/phoneVoiceRecorder';

import { previewBackgroundTask } from './previewBackgroundTask';
import { previewCamera } from './previewCamera';
import { previewDatePicker } from './previewDatePicker';
import { previewFiles } from './previewFiles';
import { previewMediaPicker } from './previewMediaPicker';
import { createPreviewNetwork } from './previewNetwork';
import { previewNotifications } from './previewNotifications';
import { previewSharing } from './previewSharing';
import { previewTokenStorage } from './previewTokenStorage';

export function createPreviewAdapters(apiUrl: string): Adapters {
  return {
    backgroundTask: previewBackgroundTask,
    billing: phoneBilling,
    camera: previewCamera,
    databases: phoneDatabases,
    datePicker: previewDatePicker,
    files: previewFiles,
    mediaPicker: previewMediaPicker,
    network: createPreviewNetwork(apiUrl),
    notifications: previewNotifications,
    receiptReader: phoneReceiptReader,
    sharing: previewSharing,
    signInMethods: [],
    tokenStorage: previewTokenStorage,
    voiceRecorder: phoneVoiceRecorder,
  };
}
