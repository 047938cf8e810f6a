import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/theme-context';
import { useHardwareBack } from '../../hooks/use-hardware-back';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface SheetProps {
  title: string;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose(): void;
  /** True when `children` is a virtualised list. The sheet is then tall, and the list does the scrolling. */
  hasList?: boolean;
}

const LIST_SNAP_POINTS = ['85%'];

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} accessible={false} />;
}

/** A bottom sheet that is open while it is mounted. Render it as the last child of a `Screen`. */
export function Sheet({ title, onClose, hasList = false, children }: PropsWithChildren<SheetProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);
  useHardwareBack(true, closeSheet);

  const header = (
    <View className="flex-row items-center gap-2 bg-surface pb-2 pl-6 pr-3">
      <AppText role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      <IconButton icon="close" label="Close" color="accent" onPress={closeSheet} />
    </View>
  );

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheetRef}
        onClose={onClose}
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!hasList}
        snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + 24}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 24 }}
        handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      >
        {hasList ? (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            stickyHeaderIndices={[0]}
            contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
          >
            {header}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}
