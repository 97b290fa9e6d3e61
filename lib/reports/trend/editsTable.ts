import { MARKER_NAMES } from '@/lib/ecg';
import type { RecordingSummary } from '@/types/recording';

import { getMaxHeightPt } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import type { Section } from '../layout/pagination';
import {
  createTableSection,
  layoutCell,
  renderNumericCell,
  ROW_HEIGHT_PT,
  ROW_PADDING_PT,
} from '../layout/table';
import { formatHeading } from '../layout/text';
import { describeMarkerChange, getAutomaticValues } from '../parts/edits';
import type { DetailLookup } from '../types';
import { createDateColumn, renderDateCell } from './dateColumn';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';

/** Holds "1000 (999)". */
const VALUE_COLUMN_WIDTH_PT = 45;
const INTERVAL_KEYS = ['P', 'PR', 'QRS', 'QT'];
const WIDEST_CHANGE_MS = -888;

/** Lists how far each marker was moved, and each changed value beside its automatic one. */
export function createEditsTable(model: TrendModel, getDetail: DetailLookup): Section {
  const { localizer } = model;
  const { t, formatNumber, formatChange } = localizer;
  const parameters = model.series.filter(
    ({ key, isPrimary }) => isPrimary || INTERVAL_KEYS.includes(key),
  );
  const dateColumn = createDateColumn(model);
  const markerWidthPt =
    (CONTENT_WIDTH_PT - dateColumn.widthPt - parameters.length * VALUE_COLUMN_WIDTH_PT) /
    MARKER_NAMES.length;

  // One height for every row, so that the pages can be counted without loading any markers.
  const possibleChanges = [
    t('report.edits.added'),
    t('report.edits.removed'),
    t('report.edits.moved', { change: formatChange(WIDEST_CHANGE_MS) }),
  ].map((change) => layoutCell(change, 'cell', markerWidthPt));
  const heightPt = Math.max(ROW_HEIGHT_PT, getMaxHeightPt(possibleChanges) + ROW_PADDING_PT);

  function renderRow(recording: RecordingSummary): Markup {
    const detail = getDetail(recording.id);
    const automaticValues = getAutomaticValues(
      recording,
      detail.automaticMarkers,
      model.qtcFormula,
    );
    const markerCells = MARKER_NAMES.map((markerName) => {
      const change = describeMarkerChange(localizer, detail, markerName);
      return markup`<td class="right">${change && layoutCell(change, 'cell', markerWidthPt).render()}</td>`;
    });
    const valueCells = parameters.map(({ getValue }) => {
      const [edited, automatic] = [recording, automaticValues].map((values) =>
        formatNumber(getValue(values)),
      );
      return edited === automatic
        ? renderNumericCell(edited, 'muted')
        : renderNumericCell(markup`<b>${edited}</b> (${automatic})`);
    });
    return markup`
      <tr style="height:${heightPt}pt">
        ${renderDateCell(model, recording.startedAt)}${markerCells}${valueCells}
      </tr>`;
  }

  return createTableSection({
    title: formatHeading(t('report.edits.title'), t('report.edits.remark')),
    columns: [
      dateColumn,
      ...MARKER_NAMES.map((name) => ({
        heading: t(`measures.markers.${name}`),
        widthPt: markerWidthPt,
        isNumeric: true,
      })),
      ...parameters.map(({ shortLabel: heading, unit }) => ({
        heading,
        unit,
        widthPt: VALUE_COLUMN_WIDTH_PT,
        isNumeric: true,
      })),
    ],
    rows: model.recordings
      .filter(({ edited }) => edited)
      .map((recording) => ({ heightPt, render: () => renderRow(recording) })),
  });
}
