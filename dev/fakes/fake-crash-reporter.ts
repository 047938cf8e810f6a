import type { CrashReporter, ReportContext, ReportedError } from '../../src/services/crash-reporter';
import { simulateRequest, type VendorBehavior } from './vendor-behavior';

interface FakeCrashReporter extends CrashReporter {
  calls: { error: ReportedError | null; context: ReportContext }[];
}

export function createFakeCrashReporter(behavior: VendorBehavior = 'available'): FakeCrashReporter {
  const calls: FakeCrashReporter['calls'] = [];
  return {
    calls,
    async record(error, context) {
      calls.push({ error, context });
      await simulateRequest(behavior);
    },
  };
}
