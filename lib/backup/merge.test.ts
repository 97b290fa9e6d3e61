import fc from 'fast-check';

import { applyMarkers } from '@/lib/services/analysis';
import { transferMarkerEdit } from '@/lib/services/reanalysis';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { createImportedHistory } from '@/tests/support/dependencies';
import type { RecordingPayload } from '@/types/backup';
import type { RecordingDetail } from '@/types/recording';

import { mergeRecordings } from './merge';

let imported: RecordingDetail;

beforeAll(async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  imported = (await getRecordingDetail(dependencies, recordingId))!;
});

function mergePair(base: RecordingPayload, incoming: RecordingPayload) {
  return mergeRecordings(base, incoming, transferMarkerEdit);
}

/** The narrow range makes equal times common. */
const times = fc.integer({ min: 1, max: 4 });

const details = fc
  .record({
    notesEdit: fc.option(
      fc.record({ notes: fc.constantFrom('', 'a', 'b'), notesUpdatedAt: times }),
    ),
    markersEdit: fc.option(fc.record({ tEnd: fc.constantFrom(300, 400), updatedAt: times })),
    undeletedAt: fc.option(times),
    deletionDelayMs: fc.option(times),
  })
  .map(({ notesEdit, markersEdit, undeletedAt, deletionDelayMs }) => {
    const { recording, analysis } = imported;
    const deletedAt = deletionDelayMs && (undeletedAt ?? 0) + deletionDelayMs;
    return {
      ...imported,
      recording: { ...recording, ...notesEdit, undeletedAt, deletedAt },
      analysis: markersEdit
        ? applyMarkers(
            analysis,
            { ...analysis.markers, tEnd: markersEdit.tEnd },
            markersEdit.updatedAt,
          )
        : analysis,
    };
  });

const tombstones = times.map((deletedAt) => {
  const { id, source, externalId } = imported.recording;
  return { tombstone: { id, source, externalId, deletedAt } };
});

const payloads = fc.oneof(details, details, tombstones);

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test('gives the same result on either phone', () => {
  fc.assert(
    fc.property(payloads, payloads, (first, second) => {
      expect(mergePair(first, second)).toEqual(mergePair(second, first));
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the same result for three copies in either order', () => {
  fc.assert(
    fc.property(details, details, details, (first, second, third) => {
      expect(mergePair(mergePair(first, second), third)).toEqual(
        mergePair(first, mergePair(second, third)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns its base when a copy is merged again', () => {
  fc.assert(
    fc.property(payloads, payloads, (first, second) => {
      const merged = mergePair(first, second);

      expect(mergePair(merged, first)).toBe(merged);
      expect(mergePair(merged, second)).toBe(merged);
    }),
    PROPERTY_OPTIONS,
  );
});

test('lets a later Reset undo an edit of the markers', () => {
  const { analysis } = imported;
  const edited = {
    ...imported,
    analysis: applyMarkers(analysis, { ...analysis.markers, tEnd: 300 }, 1),
  };
  const reset = { ...imported, analysis: applyMarkers(analysis, null, 2) };

  expect(mergePair(edited, reset)).toEqual(reset);
});
