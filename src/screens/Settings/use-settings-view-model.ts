import { useRouter } from 'expo-router';

import { useServices } from '../../contexts/services-context';
import { formatBytes, formatNumber } from '../../core/format/quantities';
import { useStorageAction } from '../../hooks/use-storage-action';
import type { Settings } from '../../persistence/settings-repository';
import { useAppSelector } from '../../store/hooks';
import { selectChatImports } from '../../store/imports-slice';
import { selectExportFiles } from '../../store/library-slice';
import { updateSettings } from '../../store/settings-slice';

/** `4 · 186 MB` */
function formatUsage(records: readonly { bytes: number }[]): string {
  if (records.length === 0) return 'None';
  const totalBytes = records.reduce((sum, { bytes }) => sum + bytes, 0);
  return `${formatNumber(records.length)} · ${formatBytes(totalBytes)}`;
}

export function useSettingsViewModel() {
  const router = useRouter();
  const runStorageAction = useStorageAction();

  return {
    settings: useAppSelector((state) => state.settings),
    importUsage: formatUsage(useAppSelector(selectChatImports)),
    fileUsage: formatUsage(useAppSelector(selectExportFiles)),
    appVersion: useServices().device.appVersion,
    changeSettings: (changes: Partial<Settings>) =>
      runStorageAction(updateSettings(changes), 'The setting could not be saved.'),
    openImportedChats: () => router.navigate('/imported-chats'),
    openLicenses: () => router.navigate('/licenses'),
  };
}
