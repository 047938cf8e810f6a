import { memo, useCallback, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { formatCreationDate, formatFileSize } from '../../core/library/describe-export-file';
import { FORMAT_NAMES, type ExportFile } from '../../core/library/export-file';
import type { FileAction } from '../../hooks/use-file-actions';
import { SwipeActions } from './SwipeActions';

export interface FileRowProps {
  file: ExportFile;
  nowMs: number;
  onOpen(file: ExportFile): void;
  onAction(action: FileAction, file: ExportFile): void;
  /** Receives the row that a swipe opens, or null to close the open row. */
  onOpenRowChange(row: SwipeableMethods | null): void;
}

const SCREEN_READER_ACTIONS = [
  { name: 'share', label: 'Share' },
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
] as const;

export const FileRow = memo(function FileRow({ file, nowMs, onOpen, onAction, onOpenRowChange }: FileRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const size = formatFileSize(file);
  const date = formatCreationDate(file, nowMs);

  // The list recycles this row for other files.
  useEffect(() => swipeableRef.current?.reset(), [file.id]);

  // A new function would rebuild the gesture each time the row is recycled.
  const handleSwipeStart = useCallback(() => onOpenRowChange(swipeableRef.current), [onOpenRowChange]);

  function openFile() {
    onOpenRowChange(null);
    onOpen(file);
  }

  function startAction(action: FileAction) {
    onOpenRowChange(null);
    onAction(action, file);
  }

  function startScreenReaderAction(actionName: string) {
    const action = SCREEN_READER_ACTIONS.find(({ name }) => name === actionName);
    if (action) startAction(action.name);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      renderRightActions={() => <SwipeActions onAction={startAction} />}
    >
      <Pressable
        role="button"
        aria-label={`${file.title}, ${FORMAT_NAMES[file.format]}, ${size}, ${date}`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => startScreenReaderAction(nativeEvent.actionName)}
        onPress={openFile}
        onLongPress={() => startAction('showMenu')}
        className="flex-row items-center gap-3 bg-background px-6 py-3 active:bg-card"
      >
        <IconTile icon={file.format === 'pdf' ? 'document-text-outline' : 'globe-outline'} />
        <View className="flex-1 gap-1">
          <AppText variant="headline" numberOfLines={2} className="max-w-full self-start">
            {file.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View className="rounded-md bg-accentSubtle px-1.5 py-0.5">
              <AppText variant="smallStrong">{file.format.toUpperCase()}</AppText>
            </View>
            <AppText variant="caption" tone="textMuted" className="grow">
              {size}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {date}
            </AppText>
          </View>
        </View>
      </Pressable>
    </Swipeable>
  );
});
