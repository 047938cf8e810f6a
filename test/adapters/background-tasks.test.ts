import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import BackgroundService from 'react-native-background-actions';

import { nativeBackgroundTasks } from '../../src/adapters/background-tasks';
import { flushPromises } from '../support/flush-promises';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));

const startService = jest.mocked(BackgroundService.start);

function startTask() {
  let finish = () => {};
  void nativeBackgroundTasks.runTask('Exporting', () => new Promise<void>((resolve) => (finish = resolve)));
  return { finish };
}

beforeEach(() => {
  jest.clearAllMocks();
  startService.mockReset();
});

it('starts a service of the type that the manifest declares', async () => {
  await nativeBackgroundTasks.runTask('Exporting', async () => undefined);

  expect(startService.mock.calls[0][1]).toMatchObject({ taskTitle: 'Exporting', foregroundServiceType: ['dataSync'] });
});

it('returns the result when the system refuses the service', async () => {
  startService.mockRejectedValue(new Error('not allowed'));

  expect(await nativeBackgroundTasks.runTask('Exporting', async () => 'result')).toBe('result');
});

it('ends a service that starts after its task has failed', async () => {
  await expect(nativeBackgroundTasks.runTask('Exporting', () => Promise.reject(new Error('x')))).rejects.toThrow('x');

  await expect(startService.mock.calls[0][0]()).resolves.toBeUndefined();
});

it('keeps one service until the last overlapping task has ended', async () => {
  const onServiceEnd = jest.fn();
  startService.mockImplementation(async (serviceTask) => void serviceTask().then(onServiceEnd));
  const [first, second] = [startTask(), startTask()];

  first.finish();
  await flushPromises();
  expect(onServiceEnd).not.toHaveBeenCalled();
  second.finish();
  await flushPromises();

  expect(onServiceEnd).toHaveBeenCalledTimes(1);
});

it('keeps the screen on until the last overlapping task has ended', async () => {
  const [first, second] = [startTask(), startTask()];

  first.finish();
  await flushPromises();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  second.finish();
  await flushPromises();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
