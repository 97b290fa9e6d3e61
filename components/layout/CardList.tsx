import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import { useBottomInset } from './useBottomInset';

/** A virtualized list with the gutter and gap of `ScrollContent`. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <FlatList
      className="flex-1"
      contentContainerClassName="grow gap-3 px-4 pb-1 pt-4"
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      {...props}
    />
  );
}
