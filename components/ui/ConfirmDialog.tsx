import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { Button } from './Button';
import { Card } from './Card';
import { LanguageDirection } from './Direction';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useLocalizer();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <LanguageDirection className="flex-1 bg-scrim/50">
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <Card
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onCancel}
            className="w-full max-w-[340px] rounded-3xl p-5"
          >
            <Text role="heading" className="text-center font-semibold text-title">
              {title}
            </Text>
            <Text className="mt-2 text-center text-muted-foreground">{body}</Text>
            <View className="mt-5 gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="outline"
                onPress={onCancel}
              />
            </View>
          </Card>
        </ScrollView>
      </LanguageDirection>
    </Modal>
  );
}
