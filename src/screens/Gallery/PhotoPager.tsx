import { useCallback, useState, type Ref } from 'react';
import { View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type Size, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { GalleryPhoto } from './GalleryPhoto';

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  /** Message indexes. */
  photoIndexes: number[];
  initialPosition: number;
  onPositionChange(position: number): void;
  onTap(): void;
  onDismiss(): void;
}

/** The current photo and one on each side. */
const MOUNTED_PHOTO_COUNT = 3;
const PHOTO_GAP = 16;
const DISMISS_DISTANCE = 120;

export function PhotoPager({
  ref,
  photoIndexes,
  initialPosition,
  onPositionChange,
  onTap,
  onDismiss,
}: PhotoPagerProps) {
  const { messages } = useLoadedChat().chat;
  const [size, setSize] = useState<Size<number>>({ width: 0, height: 0 });

  const renderPhoto = useCallback(
    (messageIndex: number, position: number) => {
      const file = messages[messageIndex]?.media?.file;
      return file ? <GalleryPhoto file={file} label={`Photo ${position + 1}`} containerSize={size} /> : <View />;
    },
    [messages, size],
  );

  function dismissAfterPull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <Gallery
        ref={ref}
        data={photoIndexes}
        renderItem={renderPhoto}
        initialIndex={initialPosition}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={PHOTO_GAP}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={onPositionChange}
        onTap={onTap}
        onVerticalPull={dismissAfterPull}
      />
    </View>
  );
}
