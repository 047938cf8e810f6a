import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChatText } from '../../components/ChatText';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../contexts/theme-context';
import { getFormattedText } from '../../core/chat/formatted-text';
import { formatNumber } from '../../core/format/quantities';
import { useShareAttachment } from '../../hooks/use-share-attachment';
import { GalleryBar } from './GalleryBar';
import { PhotoPager } from './PhotoPager';
import { useGalleryViewModel } from './use-gallery-view-model';

/** It is dark in both themes. */
export function GalleryScreen() {
  const { pagerRef, photoIndexes, position, message, showPhoto, ...viewModel } = useGalleryViewModel();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const shareAttachment = useShareAttachment();
  const file = message?.media?.file;

  return (
    <View className="flex-1 bg-scrim">
      {isFocused && <StatusBar style="light" />}
      <PhotoPager
        ref={pagerRef}
        photoIndexes={photoIndexes}
        initialPosition={viewModel.initialPosition}
        onPositionChange={viewModel.setPosition}
        onTap={viewModel.toggleControls}
        onDismiss={viewModel.closeGallery}
      />
      {viewModel.areControlsVisible && (
        <GalleryBar edge="top">
          <View className="flex-row items-center gap-2">
            <IconButton icon="close" label="Close" color="onAccent" size={26} onPress={viewModel.closeGallery} />
            <View className="flex-1">
              <AppText role="heading" variant="headline" tone="onAccent" numberOfLines={1} className="text-center">
                {viewModel.senderName}
              </AppText>
              <AppText variant="caption" tone="onAccent" className="text-center opacity-80">
                {viewModel.dateText}
              </AppText>
            </View>
            <IconButton
              icon="share-outline"
              label="Share photo"
              color="onAccent"
              onPress={() => file && shareAttachment(file)}
            />
          </View>
        </GalleryBar>
      )}
      {viewModel.areControlsVisible && message && (
        <GalleryBar edge="bottom">
          {message.body !== '' && (
            <ScrollView key={message.index} className="max-h-[140px]" contentContainerClassName="px-4 pt-2">
              <ChatText content={getFormattedText(message)} color={colors.onAccent} />
            </ScrollView>
          )}
          <View className="flex-row items-center">
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color="onAccent"
              isDisabled={position === 0}
              onPress={() => showPhoto(position - 1)}
            />
            <AppText aria-live="polite" variant="bodyMedium" tone="onAccent" className="flex-1 text-center">
              {formatNumber(position + 1)} of {formatNumber(photoIndexes.length)}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color="onAccent"
              isDisabled={position === photoIndexes.length - 1}
              onPress={() => showPhoto(position + 1)}
            />
          </View>
        </GalleryBar>
      )}
    </View>
  );
}
