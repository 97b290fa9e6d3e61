import type { Localizer } from '@/lib/i18n/localizer';
import type { Analysis } from '@/types/analysis';

import type { Parameter, ParameterValues } from './parameters';
import { formatFlaggedValue } from './phrases';
import type { Column } from '../layout/blocks';
import { markup } from '../layout/markup';
import { measureTextPt, TEXT_STYLES } from '../layout/text';

/** Returns a parameter's value in large type with its unit, on one line, and its width. */
export function layoutFigure(
  localizer: Localizer,
  parameter: Parameter,
  values: ParameterValues & Pick<Analysis, 'outOfRange'>,
  alignment: 'start' | 'end' = 'start',
): Column {
  const value = parameter.getValue(values);
  const rangeSide = parameter.getRangeSide(values.outOfRange);
  const number = `${formatFlaggedValue(localizer, value, rangeSide)} `;
  const unit = value === null ? '' : parameter.unit;
  return {
    widthPt: measureTextPt(number, 'figure') + measureTextPt(unit, 'cell'),
    block: {
      heightPt: TEXT_STYLES.figure.lineHeightPt,
      render: () => markup`
        <p class="figure ${alignment} ${rangeSide && 'flagged'}">
          ${number}<span class="remark">${unit}</span>
        </p>`,
    },
  };
}
