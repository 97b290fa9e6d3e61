import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { Skeleton } from '@/components/ui/Skeleton';

const CHIP_COUNT = 3;
const ROW_COUNT = 6;

export function RecordingsSkeleton(): ReactElement {
  return (
    <>
      <Card className="gap-3">
        <Skeleton className="h-4 w-40" />
        <View className="flex-row gap-6">
          <View className="justify-between">
            <Skeleton className="h-14 w-24" />
            <Skeleton className="h-5 w-32" />
          </View>
          <View className="flex-1">
            <Skeleton className="h-[90px]" />
          </View>
        </View>
        <Skeleton className="mt-2 h-11" />
      </Card>
      <View className="flex-row gap-2">
        {range(CHIP_COUNT).map((index) => (
          <View key={index} className="flex-1">
            <Skeleton className="h-9 rounded-full" />
          </View>
        ))}
      </View>
      <Skeleton className="ms-1 h-4 w-28" />
      <ListSection>
        {range(ROW_COUNT).map((index) => (
          <View
            key={index}
            className="h-16 flex-row items-center gap-3 border-t border-border px-3"
          >
            <Skeleton className="h-9 w-12" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-20" />
              <Skeleton className="h-3 w-28" />
            </View>
            <Skeleton className="h-5 w-16" />
          </View>
        ))}
      </ListSection>
    </>
  );
}
