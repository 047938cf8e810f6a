import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatBytes } from '../../core/format/quantities';
import { FORMAT_NAMES, type ExportFile } from '../../core/library/export-file';
import type { FileAction } from '../../hooks/use-file-actions';

export function ViewerHeader({ file, onAction }: { file: ExportFile; onAction(action: FileAction): void }) {
  return (
    <ScreenHeader>
      <Pressable
        role="button"
        aria-label={`Rename ${file.title}`}
        onPress={() => onAction('rename')}
        className="min-h-[44px] flex-1 justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <AppText role="heading" variant="headline" numberOfLines={1} className="shrink">
            {file.title}
          </AppText>
          <Icon name="create-outline" size={16} color="textMuted" />
        </View>
        <AppText variant="caption" tone="textMuted" numberOfLines={1}>
          {FORMAT_NAMES[file.format]} · {formatBytes(file.bytes)}
        </AppText>
      </Pressable>
      <IconButton icon="trash-outline" label="Delete" onPress={() => onAction('delete')} />
      <Pressable
        role="button"
        aria-label="Share"
        onPress={() => onAction('share')}
        className="mr-2 h-11 w-11 items-center justify-center rounded-full bg-accentFill active:bg-accentPressed"
      >
        <Icon name="share-outline" color="onAccent" />
      </Pressable>
    </ScreenHeader>
  );
}
