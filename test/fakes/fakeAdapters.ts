import type { Adapters } from '@src/adapters/adapters';

import { FakeBackgroundTask } from './fakeBackgroundTask';
import { FakeBilling } from './fakeBilling';
import { FakeCamera } from './fakeCamera';
import { FakeDatabases } from './fakeDatabases';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeFiles } from './fakeFiles';
import { FakeMediaPicker } from './fakeMediaPicker';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifications } from './fakeNotifications';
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
    files: new FakeFiles(),
    mediaPicker: new FakeMediaPicker(),
    network: new FakeNetwork(server),
    notifications: new FakeNotifications(),
    receiptReader: new FakeReceiptReader(),
    sharing: new FakeSharing(),
    signInMethods: [] as Adapters['signInMethods'],
    tokenStorage: new FakeTokenStorage(),
    voiceRecorder: new FakeVoiceRecorder(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
