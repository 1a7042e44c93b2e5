import { AppState } from 'react-native';

import { yieldToScreens } from './yieldToScreens';

async function startWait(appState: typeof AppState.currentState) {
  AppState.currentState = appState;
  const onEnded = jest.fn();
  void yieldToScreens().then(onEnded);
  await jest.advanceTimersByTimeAsync(0);
  return onEnded;
}

beforeEach(() => jest.useFakeTimers());

it('waits a second while the app is active', async () => {
  const onEnded = await startWait('active');
  expect(onEnded).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);

  expect(onEnded).toHaveBeenCalled();
});

it('ends the wait when the user leaves the app', async () => {
  const onEnded = await startWait('active');

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnded).toHaveBeenCalled();
});

it('does not wait in the background', async () => {
  expect(await startWait('background')).toHaveBeenCalled();
});
