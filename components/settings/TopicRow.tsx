import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A list row for a paragraph, with its icon beside the title. */
export function TopicRow({ icon, title, body }: TopicRowProps): ReactElement {
  return (
    <View accessible className={mergeClasses(ROW_CLASSES, 'items-start py-3.5')}>
      <RowContent icon={icon} title={title} subtitle={body} />
    </View>
  );
}
