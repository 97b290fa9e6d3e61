import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Quantity } from '@/components/measures/Quantity';
import { Card } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { computeQtcMs } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { QtcFormula } from '@/types/analysis';

const EXAMPLE_QT_MS = 400;
const EXAMPLE_RATES_BPM = [50, 60, 90];
const EQUATIONS: Record<QtcFormula, string> = { fridericia: 'QT ÷ ³√RR', bazett: 'QT ÷ √RR' };

interface FormulaExampleProps {
  formulas: readonly QtcFormula[];
  selectedFormula: QtcFormula;
}

function ExampleValue({ formula, hrBpm }: { formula: QtcFormula; hrBpm: number }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <View accessible className="grow">
      <Text className="text-caption text-muted-foreground">
        {`${formatNumber(hrBpm)} ${t('measures.units.bpm')}`}
      </Text>
      <Quantity
        value={computeQtcMs(EXAMPLE_QT_MS, millisecondsInMinute / hrBpm, formula)}
        unit={t('measures.units.ms')}
      />
    </View>
  );
}

/** Shows how each formula corrects one QT at a slow, a neutral and a fast heart rate. */
export function FormulaExample({ formulas, selectedFormula }: FormulaExampleProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <Card className="mt-1 gap-2.5 p-3.5">
      <Text role="heading" className="font-semibold">
        {t('settings.formula.example', { qtMs: formatNumber(EXAMPLE_QT_MS) })}
      </Text>
      {formulas.map((formula) => (
        <View
          key={formula}
          className={mergeClasses(
            'gap-2 rounded-xl p-3',
            formula === selectedFormula ? 'bg-accent-tint' : 'bg-muted',
          )}
        >
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text
              className={mergeClasses(
                'font-semibold text-secondary',
                formula === selectedFormula && 'text-accent',
              )}
            >
              {t(`measures.formulas.${formula}`)}
            </Text>
            <Text className="text-secondary text-muted-foreground">{EQUATIONS[formula]}</Text>
          </View>
          <View className="flex-row flex-wrap gap-x-3 gap-y-1">
            {EXAMPLE_RATES_BPM.map((hrBpm) => (
              <ExampleValue key={hrBpm} formula={formula} hrBpm={hrBpm} />
            ))}
          </View>
        </View>
      ))}
      <Text className="text-caption text-muted-foreground">{t('settings.formula.rr')}</Text>
    </Card>
  );
}
