import type { ReportedOperation } from '../services/crash-reporter';
import type { AppThunk } from './create-store';

export function reportFailure(operation: ReportedOperation, error: unknown): AppThunk {
  return (_dispatch, _getState, { reporter }) => reporter.reportFailure(operation, error);
}
