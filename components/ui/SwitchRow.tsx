import type { ReactElement } from 'react';

import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = RowContentProps & Pick<SwitchProps, 'checked' | 'onCheckedChange'>;

export function SwitchRow({ checked, onCheckedChange, ...content }: SwitchRowProps): ReactElement {
  const label = [content.title, content.subtitle].filter(Boolean).join(', ');
  return (
    <Switch
      label={label}
      checked={checked}
      onCheckedChange={onCheckedChange}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
    </Switch>
  );
}
