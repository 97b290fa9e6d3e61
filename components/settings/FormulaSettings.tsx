import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Explanation } from '@/components/ui/Explanation';
import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { updateProfile } from '@/lib/services/profile';
import type { QtcFormula } from '@/types/analysis';

import { FormulaExample } from './FormulaExample';

const FORMULAS: readonly QtcFormula[] = ['fridericia', 'bazett'];

export function FormulaSettings({ qtcFormula }: { qtcFormula: QtcFormula }): ReactElement {
  const { t } = useLocalizer();
  const update = useServiceMutation(updateProfile);
  const selectedFormula = update.isPending ? update.variables.qtcFormula : qtcFormula;
  return (
    <ScrollContent>
      <Explanation>{t('settings.formula.intro')}</Explanation>
      <ListSection footer={t('settings.formula.effect')}>
        {FORMULAS.map((formula) => (
          <RadioRow
            key={formula}
            title={t(`measures.formulas.${formula}`)}
            subtitle={t(`settings.formula.${formula}`)}
            isSelected={formula === selectedFormula}
            onSelect={() => update.mutate({ qtcFormula: formula })}
          />
        ))}
      </ListSection>
      <FormulaExample formulas={FORMULAS} selectedFormula={qtcFormula} />
    </ScrollContent>
  );
}
