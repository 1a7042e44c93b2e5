import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Operation } from '@src/lib/api/operations';
import type { FakeServer } from '@test/fakes/fakeServer';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch';

/** `fireEvent` alone covers only a handler's synchronous updates, not those after an `await` in it. */
export async function dispatchEvent(...parameters: Parameters<typeof fireEvent>): Promise<void> {
  await act(async () => void fireEvent(...parameters));
}

export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  await dispatchEvent(await screen.findByRole(role, { name }), 'press');
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** A sheet or dialog is drawn last, and may repeat the name of a button below it. */
export async function pressTopmostButton(name: string): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (!button) throw new Error(`No button has name ${name}`);
  await dispatchEvent(button, 'press');
}

export async function confirmDialog(title: string | RegExp, confirmLabel: string): Promise<void> {
  await screen.findByRole('heading', { name: title });
  await pressTopmostButton(confirmLabel);
}

export async function typeText(label: string, text: string): Promise<void> {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

/** Waits for a request of `operation`, and returns the latest. */
export function waitForRequest<Name extends Operation>(server: FakeServer, operation: Name) {
  return waitFor(() => {
    const request = server.listRequests(operation).at(-1);
    if (!request) throw new Error(`The server has received no request of operation ${operation}`);
    return request;
  });
}
