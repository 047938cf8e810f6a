import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useServices } from '../../contexts/services-context';
import type { MediaFile } from '../../core/chat/model';
import { useMediaMetadata } from '../../hooks/use-media-metadata';
import { usePhotoBackdrop } from '../../hooks/use-photo-backdrop';

interface GalleryPhotoProps {
  file: MediaFile;
  /** What a screen reader announces. */
  label: string;
  containerSize: Size<number>;
}

/** Up to this size a photo is decoded in full, so that it stays sharp when zoomed. Android cannot draw over 100 MB. */
const MAX_FULL_RESOLUTION_PIXEL_COUNT = 13_000_000;

export function GalleryPhoto({ file, label, containerSize }: GalleryPhotoProps) {
  const { files } = useServices();
  const metadata = useMediaMetadata('photo', file);
  const backgroundColor = usePhotoBackdrop(file);
  const [hasFailed, setHasFailed] = useState(false);
  if (!metadata) return <View style={containerSize} />;

  const { widthPx, heightPx } = metadata;
  if (!widthPx || !heightPx || hasFailed) {
    return (
      <View className="items-center justify-center gap-2 px-10" style={containerSize}>
        <Icon name="alert-circle-outline" size={44} color="onAccent" />
        <AppText variant="headline" tone="onAccent" className="text-center">
          This photo could not be read
        </AppText>
        <AppText tone="onAccent" className="text-center opacity-70">
          The file may be damaged. Share it to try another app.
        </AppText>
      </View>
    );
  }

  return (
    <Image
      accessibilityLabel={label}
      source={files.getUri(file.path)}
      cachePolicy="none"
      allowDownscaling={widthPx * heightPx > MAX_FULL_RESOLUTION_PIXEL_COUNT}
      onError={() => setHasFailed(true)}
      style={{ ...fitContainer(widthPx / heightPx, containerSize), backgroundColor }}
    />
  );
}
