import { useSyncExternalStore } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Slider } from '../../../components/Slider';
import { useServices } from '../../../contexts/services-context';
import type { Media, MediaFile } from '../../../core/chat/model';
import { formatDuration } from '../../../core/format/quantities';
import { useMediaMetadata } from '../../../hooks/use-media-metadata';
import type { PlaybackFailure } from '../../../services/audio';
import { useBubble } from '../message/bubble-context';
import { ChosenFileName } from '../message/FileName';
import { FileTile } from '../message/FileTile';
import { useMessageContext } from '../message/message-context';

const FAILURE_TEXTS: Record<PlaybackFailure, string> = {
  unsupportedFormat: 'This phone cannot play this audio format. Tap to open it in another app.',
  unreadableFile: 'This voice note is damaged and cannot be played.',
};

const SEEK_STEP_COUNT = 100;

export function VoiceNotePlayer({ media, file }: { media: Media; file: MediaFile }) {
  const { files } = useServices();
  const { playback } = useMessageContext();
  const { message, isOwn, mutedTone } = useBubble();
  const status = useSyncExternalStore(playback.subscribe, () => playback.getStatus(message.index));
  const metadata = useMediaMetadata('voice', file);

  if (status?.failure) return <FileTile media={media} file={file} errorText={FAILURE_TEXTS[status.failure]} />;

  const note = { messageIndex: message.index, uri: files.getUri(file.path) };
  const isPlaying = status?.state === 'playing';
  const durationSec = metadata?.durationSec ?? status?.durationSec ?? null;
  const positionSec = status?.positionSec ?? 0;
  const durationText = durationSec === null ? '–:––' : formatDuration(durationSec);

  return (
    <>
      <ChosenFileName media={media} />
      <View className="-mb-2.5 flex-row items-center gap-2 px-2 pt-1.5">
        <Pressable
          role="button"
          aria-label={isPlaying ? 'Pause voice note' : 'Play voice note'}
          onPress={() => (isPlaying ? playback.pause() : playback.play(note))}
          className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isOwn ? 'bg-onAccent' : 'bg-accentFill'} ${isPlaying ? '' : 'pl-0.5'}`}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={20} color={isOwn ? 'accentFill' : 'onAccent'} />
        </Pressable>
        <Slider
          key={message.index}
          label="Position in voice note"
          valueText={`${formatDuration(positionSec)} of ${durationText}`}
          value={durationSec ? Math.round((positionSec / durationSec) * SEEK_STEP_COUNT) : 0}
          min={0}
          max={SEEK_STEP_COUNT}
          step={1}
          isOnAccent={isOwn}
          isDisabled={durationSec === null}
          onChange={(step) => playback.seek(note, (step / SEEK_STEP_COUNT) * (durationSec ?? 0))}
        />
        <AppText
          variant="caption"
          tone={mutedTone}
          className="min-w-[32px] text-right"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {status ? formatDuration(positionSec) : durationText}
        </AppText>
      </View>
    </>
  );
}
