import type { Adapters } from '@src/adapters/adapters';
import type { Authenticator } from '@src/auth/authenticator';

export function startNotifications(_adapters: Adapters, _authenticator: Authenticator): void {}
