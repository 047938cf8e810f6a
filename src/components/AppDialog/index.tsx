import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenPortal } from '../ScreenPortal';

interface AppDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** False when a tap outside would discard typed text. */
  isDismissable?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const DIALOG_STYLE = { borderRadius: 20, maxHeight: '90%' } as const;

/** A dialog that is open while it is mounted. It stays above the keyboard. */
export function AppDialog(props: PropsWithChildren<AppDialogProps>) {
  const { title, confirmLabel, isDestructive, isConfirmDisabled, isDismissable = true, onConfirm, onCancel } = props;
  return (
    <ScreenPortal>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1">
          <Dialog visible dismissable={isDismissable} dismissableBackButton onDismiss={onCancel} style={DIALOG_STYLE}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View role="alertdialog" aria-label={title} className="gap-3 px-6 pb-6">
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {props.children}
                <View className="mt-2 flex-row flex-wrap gap-3">
                  <Button
                    label={props.cancelLabel ?? 'Cancel'}
                    variant="secondary"
                    onPress={onCancel}
                    className="grow"
                  />
                  <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'primary'}
                    isDisabled={isConfirmDisabled}
                    onPress={onConfirm}
                    className="grow"
                  />
                </View>
              </View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </ScreenPortal>
  );
}
