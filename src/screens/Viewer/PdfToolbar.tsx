import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { formatNumber } from '../../core/format/quantities';
import { GoToPageDialog } from './GoToPageDialog';
import type { ViewerPosition } from './page-messages';

interface PdfToolbarProps {
  position: ViewerPosition;
  onGoToPage(pageNumber: number): void;
  onZoom(direction: 'in' | 'out'): void;
}

export function PdfToolbar({ position, onGoToPage, onZoom }: PdfToolbarProps) {
  const { pageNumber, pageCount, canZoomIn, canZoomOut } = position;
  const { bottom } = useSafeAreaInsets();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const pageText = `${formatNumber(pageNumber)} of ${formatNumber(pageCount)}`;

  function submitPage(targetPageNumber: number) {
    setIsDialogOpen(false);
    onGoToPage(targetPageNumber);
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View className="flex-row items-center px-2 py-1.5">
        <IconButton
          icon="chevron-up"
          label="Previous page"
          isDisabled={pageNumber === 1}
          onPress={() => onGoToPage(pageNumber - 1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next page"
          isDisabled={pageNumber === pageCount}
          onPress={() => onGoToPage(pageNumber + 1)}
        />
        <Pressable
          role="button"
          aria-label={`Page ${pageText}. Go to page`}
          onPress={() => setIsDialogOpen(true)}
          className="min-h-[44px] flex-1 items-center justify-center active:opacity-60"
        >
          <View className="rounded-full bg-accentSubtle px-3.5 py-2">
            <AppText variant="captionStrong" className="text-center">
              {pageText}
            </AppText>
          </View>
        </Pressable>
        <IconButton icon="remove" label="Zoom out" isDisabled={!canZoomOut} onPress={() => onZoom('out')} />
        <IconButton icon="add" label="Zoom in" isDisabled={!canZoomIn} onPress={() => onZoom('in')} />
      </View>
      {isDialogOpen && (
        <GoToPageDialog pageCount={pageCount} onSubmit={submitPage} onCancel={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}
