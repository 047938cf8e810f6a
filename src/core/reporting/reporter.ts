import type { CrashReporter, ReportedError, ReportedMetrics, ReportedOperation } from '../../services/crash-reporter';
import type { Device } from '../../services/system';
import { AppError } from '../errors/app-error';
import { describeError } from './describe-error';

/** The only caller of `CrashReporter`. Its methods never throw and never wait for the vendor. */
interface Reporter {
  reportFailure(operation: ReportedOperation, error: unknown): void;
  reportSuccess(operation: ReportedOperation, metrics: ReportedMetrics): void;
}

export function createReporter(
  crashReporter: CrashReporter | null,
  device: Device,
  getInstallationId: () => string,
): Reporter {
  async function sendReport(error: ReportedError | null, operation: ReportedOperation, metrics: ReportedMetrics) {
    try {
      await crashReporter?.record(error, {
        operation,
        metrics,
        installationId: getInstallationId(),
        deviceModel: device.model,
        osName: device.osName,
        osVersion: device.osVersion,
        appVersion: device.appVersion,
      });
    } catch {
      // The app works offline, so a report that cannot be sent is dropped.
    }
  }

  return {
    reportFailure(operation, error) {
      if (error instanceof AppError && error.code === 'cancelled') return;
      void sendReport(describeError(error), operation, {});
    },
    reportSuccess: (operation, metrics) => void sendReport(null, operation, metrics),
  };
}
