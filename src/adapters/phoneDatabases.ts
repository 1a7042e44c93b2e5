import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from './databases';

export const phoneDatabases: Databases = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
