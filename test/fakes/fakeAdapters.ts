import type { Adapters } from '@src/adapters/adapters';

import { FakeBackgroundTask } from './fakeBackgroundTask';
import { FakeBilling } from './fakeBilling';
import { FakeCamera } from './fakeCamera';
import { FakeDatabases } from './fakeDatabases';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeDeepLinks } from './fakeDeepLinks';
import { FakeFiles } from './fakeFiles';
import { FakeMediaPicker } from './fakeMediaPicker';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifications } from './fakeNotifications';
import { FakeQrScanner } from './fakeQrScanner';
import { FakeReceiptReader } from './fakeReceiptReader';
import type { FakeServer } from './fakeServer';
import { FakeSharing } from './fakeSharing';
import { FakeTokenStorage } from './fakeTokenStorage';
import { FakeVoiceRecorder } from './fakeVoiceRecorder';

export function createFakeAdapters(server: FakeServer) {
  return {
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(),
    camera: new FakeCamera(),
    databases: new FakeDatabases(),
    datePicker: fakeDatePicker,
    deepLinks: new FakeDeepLinks(),
    files: new FakeFiles(),
    mediaPicker: new FakeMediaPicker(),
    network: new FakeNetwork(server),
    notifications: new FakeNotifications(),
    qrScanner: new FakeQrScanner(),
    receiptReader: new FakeReceiptReader(),
    sharing: new FakeSharing(),
    signInMethods: [] as Adapters['signInMethods'],
    tokenStorage: new FakeTokenStorage(),
    voiceRecorder: new FakeVoiceRecorder(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
