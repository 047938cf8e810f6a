import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import BackgroundService from 'react-native-background-actions';

import type { BackgroundTasks } from '../services/system';
import tokens from '../styles/tokens.json';

const runningTasks = new Set<Promise<unknown>>();

async function waitForRunningTasks(): Promise<void> {
  while (runningTasks.size > 0) await Promise.allSettled([...runningTasks]);
}

/**
 * The library stops the service when `waitForRunningTasks` resolves. A direct `stop()` after a short task can arrive
 * before Android has started the service, which crashes the app.
 */
async function startService(title: string): Promise<void> {
  try {
    await BackgroundService.start(waitForRunningTasks, {
      taskName: 'chatfolio',
      taskTitle: title,
      taskDesc: 'You can use other apps meanwhile.',
      // Prebuild generates this resource from `android.adaptiveIcon.monochromeImage`.
      taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
      color: tokens.light.colors.accentFill,
      foregroundServiceType: ['dataSync'],
    });
  } catch {
    // The system refused the service. The task still runs while the app is open.
  }
}

export const nativeBackgroundTasks: BackgroundTasks = {
  async runTask(title, task) {
    const runningTask = task();
    runningTasks.add(runningTask);
    if (runningTasks.size === 1) {
      void startService(title);
      // iOS suspends the app about 30 seconds after the screen locks.
      activateKeepAwakeAsync().catch(() => undefined);
    }
    try {
      return await runningTask;
    } finally {
      runningTasks.delete(runningTask);
      if (runningTasks.size === 0) deactivateKeepAwake().catch(() => undefined);
    }
  },
};
