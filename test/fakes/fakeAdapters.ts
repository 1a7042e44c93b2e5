import type { Adapters } from '@src/adapters/adapters';

import { FakeBackgroundTask } from './fakeBackgroundTask';
import { FakeDatabases } from './fakeDatabases';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeFiles } from './fakeFiles';
import { FakeMediaPicker } from './fakeMediaPicker';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifications } from './fakeNotifications';
import type { FakeServer } from './fakeServer';
import { FakeSharing } from './fakeSharing';
import { FakeTokenStorage } from './fakeTokenStorage';

export function createFakeAdapters(server: FakeServer) {
  return {
    backgroundTask: new FakeBackgroundTask(),
    databases: new FakeDatabases(),
    datePicker: fakeDatePicker,
    files: new FakeFiles(),
    mediaPicker: new FakeMediaPicker(),
    network: new FakeNetwork(server),
    notifications: new FakeNotifications(),
    sharing: new FakeSharing(),
    signInMethods: [] as Adapters['signInMethods'],
    tokenStorage: new FakeTokenStorage(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
