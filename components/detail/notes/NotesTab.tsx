import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { MAX_BAR_FONT_SCALE } from '@/components/layout/Header';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Input } from '@/components/ui/Input';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { type NotesAutosave, useNotesAutosave } from '@/lib/hooks/useNotesAutosave';
import { MAX_NOTES_LENGTH } from '@/lib/services/notes';

import { useDetail } from '../DetailContext';
import { Disclaimer } from '../Disclaimer';
import { IconLine } from '../IconLine';
import { useIsCompact } from '../useIsCompact';

function NotesHeading({ notes, status }: Pick<NotesAutosave, 'notes' | 'status'>): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const counter = t('detail.notes.counter', {
    length: formatNumber(notes.length),
    limit: formatNumber(MAX_NOTES_LENGTH),
  });
  const statusTexts = {
    saved: notes && t('common.saved'),
    saving: t('detail.notes.saving'),
    failed: '',
  };
  return (
    <View className="flex-1 py-2">
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="font-semibold">
        {t('detail.notes.label')}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={mergeClasses(
          'text-caption text-muted-foreground',
          notes.length >= MAX_NOTES_LENGTH && 'font-semibold text-warning',
        )}
      >
        {[counter, statusTexts[status]].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** The input fills the space above the keyboard and scrolls inside, so the caret stays visible. */
export function NotesTab(): ReactElement {
  const { t } = useLocalizer();
  const { notes, status, setNotes, saveDraft } = useNotesAutosave(useDetail().recording);
  const [isEditing, setIsEditing] = useState(false);
  const isCompact = useIsCompact();

  function finishEditing(): void {
    setIsEditing(false);
    void saveDraft();
  }

  return (
    <>
      <View className="flex-1 gap-3 px-4 py-3">
        <Card className={mergeClasses('flex-1 overflow-hidden p-0', isEditing && 'border-accent')}>
          <View className="flex-row items-center border-b border-border ps-4">
            <NotesHeading notes={notes} status={status} />
            {isEditing && (
              <Button variant="link" label={t('common.done')} onPress={Keyboard.dismiss} />
            )}
          </View>
          {status === 'failed' && (
            <View className="flex-row items-center bg-destructive-tint ps-4">
              <View className="flex-1">
                <FieldError message={t('detail.notes.failed')} />
              </View>
              <Button variant="link" label={t('common.retry')} onPress={saveDraft} />
            </View>
          )}
          <Input
            multiline
            textAlignVertical="top"
            aria-label={t('detail.notes.label')}
            placeholder={t('detail.notes.placeholder')}
            maxLength={MAX_NOTES_LENGTH}
            value={notes}
            onChangeText={setNotes}
            onFocus={() => setIsEditing(true)}
            onBlur={finishEditing}
            className="px-4 py-3"
          />
        </Card>
        {!isEditing && !isCompact && <IconLine icon={Lock} text={t('detail.notes.privacy')} />}
      </View>
      {!isEditing && (
        <Footer>
          <Disclaimer />
        </Footer>
      )}
    </>
  );
}
