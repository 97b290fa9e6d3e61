import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { NumberedNote } from '@/lib/trends/notes';

export function SelectedNote({ note }: { note: NumberedNote }): ReactElement {
  const { formatNumber } = useLocalizer();
  return (
    <View
      accessible
      className="min-h-11 flex-row items-center gap-2 border-t border-border px-4 py-0.5"
    >
      <View className="min-w-5 rounded-full bg-foreground px-1.5 py-0.5">
        <Text className="text-center font-bold text-caption text-card">
          {formatNumber(note.number)}
        </Text>
      </View>
      <Text numberOfLines={2} className="flex-1 text-secondary">
        {note.recording.notes.trim()}
      </Text>
    </View>
  );
}
