import type { Localizer } from '@/lib/i18n/localizer';
import type { Analysis } from '@/types/analysis';

import type { Parameter, ParameterValues } from './parameters';
import { formatFlaggedValue } from './phrases';
import type { Column } from '../layout/blocks';
import { markup } from '../layout/markup';
import { measureTextPt, TEXT_STYLES } from '../layout/text';

interface FigureOptions {
  /** Small text before the value. */
  prefix?: string;
  alignment?: 'start' | 'end';
}

/** Returns a parameter's value in large type with its unit, on one line, and its width. */
export function layoutFigure(
  localizer: Localizer,
  parameter: Parameter,
  values: ParameterValues & Pick<Analysis, 'outOfRange'>,
  { prefix, alignment = 'start' }: FigureOptions = {},
): Column {
  const value = parameter.getValue(values);
  const rangeSide = parameter.getRangeSide(values.outOfRange);
  const number = formatFlaggedValue(localizer, value, rangeSide);
  const before = prefix ? `${prefix} ` : '';
  const after = value === null ? '' : ` ${parameter.unit}`;
  return {
    widthPt: measureTextPt(number, 'figure') + measureTextPt(before + after, 'cell'),
    block: {
      heightPt: TEXT_STYLES.figure.lineHeightPt,
      render: () => markup`
        <p class="figure ${alignment} ${rangeSide && 'flagged'}">
          <span class="remark">${before}</span><bdi>${number}</bdi>
          <span class="remark">${after}</span>
        </p>`,
    },
  };
}
