import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isDensePeriod } from '@/lib/charts/trendChart';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import { isGoodReading } from '@/lib/trends/readings';

import { LegendSheet } from './LegendSheet';
import { type LegendEntry, LegendSymbol } from './LegendSymbol';
import type { MeasureTrend } from './measureTrend';

interface LegendItem {
  entry: LegendEntry;
  label: string;
}

/** Lists the symbols of this chart that the summary above it does not explain. */
function listItems(
  { t, formatNumber }: Localizer,
  { readings, threshold }: MeasureTrend,
): LegendItem[] {
  const entries: LegendEntry[] = [];
  if (isDensePeriod(readings)) entries.push('dailyMedian');
  else if (!threshold) entries.push('reading');
  if (!readings.every(isGoodReading)) entries.push('noisy');
  if (readings.some(({ recording }) => recording.edited)) entries.push('edited');
  const items = entries.map((entry) => ({ entry, label: t(`trends.symbols.${entry}.name`) }));
  if (!threshold) return items;
  const limits = { min: formatNumber(threshold.minMs), max: formatNumber(threshold.maxMs) };
  return [{ entry: 'band', label: t('trends.range', limits) }, ...items];
}

/** The key below the chart. It opens the full explanation. */
export const Legend = memo(function Legend({ trend }: { trend: MeasureTrend }): ReactElement {
  const localizer = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items = listItems(localizer, trend);
  return (
    <>
      <Pressable
        role="button"
        aria-label={[localizer.t('trends.aboutChart'), ...items.map(({ label }) => label)].join(
          ', ',
        )}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-2 border-t border-border px-4 py-2 active:bg-muted"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-2.5 gap-y-1">
          {items.map(({ entry, label }) => (
            <View key={entry} className="max-w-full flex-row items-center gap-1">
              <LegendSymbol entry={entry} />
              <Text className="shrink text-caption text-muted-foreground">{label}</Text>
            </View>
          ))}
        </View>
        <Icon icon={Info} color="accent" size={18} />
      </Pressable>
      <LegendSheet trend={trend} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
});
