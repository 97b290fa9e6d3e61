import { ANALYSIS_VERSION } from '@/lib/ecg';

import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import { createBlockSection, type Section } from '../layout/pagination';
import { formatHeading, layoutText, translateRichText } from '../layout/text';

const COLUMN_TOPICS = [
  ['intervals', 'correction'],
  ['statistics', 'limits'],
] as const;
const COLUMN_GAP_PT = 24;
const COLUMN_WIDTH_PT = (CONTENT_WIDTH_PT - COLUMN_GAP_PT) / 2;

export function createMethodSection({ localizer: { t, formatNumber } }: TrendModel): Section {
  const version = t('report.method.version', { version: formatNumber(ANALYSIS_VERSION) });
  const heading = layoutText(
    formatHeading(t('report.method.title'), version),
    'heading',
    CONTENT_WIDTH_PT,
  );
  const columns = COLUMN_TOPICS.map((topics) => {
    const paragraphs = topics.flatMap((topic) => [
      createSpacer(3),
      layoutText(translateRichText(t, `report.method.${topic}`), 'caption', COLUMN_WIDTH_PT),
    ]);
    return { widthPt: COLUMN_WIDTH_PT, block: stackBlocks(paragraphs) };
  });
  return createBlockSection(stackBlocks([heading, arrangeColumns(columns)]));
}
