import { createLocalizer } from '@/lib/i18n/localizer';
import { DISABLED_THRESHOLDS } from '@/tests/support/reports/cases';
import { createDailyRecordings } from '@/tests/support/reports/recordings';
import { getReportText, renderTrend } from '@/tests/support/reports/render';

const NO_T_WAVE = { tAmplitudeUv: 0 };

function getSummary(items, options?) {
  return getReportText(renderTrend(createDailyRecordings(items), options));
}

test.each([
  [
    [400, 410, 420, 454],
    'The latest QTc (Fridericia) is 454 ms, 44 ms above the baseline of 410 ms',
  ],
  [[400, 410, 420, 395], 'is 395 ms, 15 ms below the baseline of 410 ms'],
  [[400, 410, 420, 410], 'is 410 ms, the same as the baseline'],
  [[400, 410, 420], 'is 420 ms. A baseline needs at least 4 good recordings with a QTc.'],
  [[400, { qtMs: 430, quality: 'noisy' }], 'is 430 ms. This value comes from a noisy recording.'],
  [[400, NO_T_WAVE], 'No QTc could be measured after the recording of 7 Jan.'],
  [[NO_T_WAVE, NO_T_WAVE], 'QTc (Fridericia) could not be measured in any recording.'],
  [[460, 461, NO_T_WAVE], 'QTc was above the set range of 350–460 ms in 1 of 2 recordings.'],
  [[340, 400, 470], 'QTc was below the set range of 350–460 ms in 1 of 3 recordings.'],
  [[350, 460], 'Every measured QTc was inside the set range of 350–460 ms.'],
  [[470], 'QTc was above the set range of 350–460 ms.'],
  [[479, 400], 'The highest QTc (Fridericia) was 479 ms, on 7 Jan. None reached 480 ms.'],
  [[480, 400], '1 recording reached 480 ms, and none reached 500 ms.'],
  [[500, 490], 'QTc was 480 ms or more in 2 recordings, and 500 ms or more in 1.'],
  [[{ qtMs: 520, quality: 'noisy' }, 400], 'was 520 ms, in a noisy recording on 7 Jan.'],
  [[{ hrBpm: 58 }, { hrBpm: 74 }], 'Heart rate was 58–74 bpm.'],
  [
    [{ qrsMs: 130 }, 400],
    'QRS was above the set range of 70–120 ms in 1 of 2 recordings. Every measured P and QT was inside',
  ],
  [[{ pAmplitudeUv: 0, ...NO_T_WAVE }], 'Every measured QRS was inside its set range.'],
  [[400, NO_T_WAVE, { quality: 'unreadable' }], 'QTc could not be measured in 2 of 3 recordings.'],
  [[400, { edits: { tEnd: 6 } }], 'Markers were edited by hand in 1 recording.'],
])('for %j it says "%s"', (items, expectedText) => {
  expect(getSummary(items)).toContain(expectedText);
});

test('under the out-of-range filter it says why there is no baseline', () => {
  const summary = getSummary([470, 471, 472, 473], { filters: { outOfRangeOnly: true } });

  expect(summary).toContain(
    'is 473 ms. There is no baseline, because the report holds only out-of-range',
  );
});

test('with disabled thresholds it claims nothing about a range', () => {
  const thresholds = DISABLED_THRESHOLDS;

  const summary = getSummary([{ qtMs: 510, thresholds }, { thresholds }], { thresholds });

  expect(summary).toContain('No range is set for QTc.');
  expect(summary).not.toMatch(/inside|outside/i);
});

test('labels that read the same are counted together', () => {
  const classifications = ['sinusRhythm', 'inconclusiveOther', 'afibInconclusive', null];

  const summary = getSummary(
    classifications.map((deviceClassification) => ({ recording: { deviceClassification } })),
  );

  expect(summary).toContain('Labels given by the watch: Inconclusive (2), Sinus Rhythm (1).');
});

test.each(['ja', 'zh-Hans', 'zh-Hant'])('in %s no space separates two sentences', (code) => {
  const localizer = createLocalizer(code, { regionCode: null, uses24HourClock: true });
  const secondSentence = localizer.t('report.summary.noLevelReached', { lowerLevel: 480 });

  expect(getSummary([479, 400], { localizer })).toContain(
    `。${secondSentence.replace(/\s/g, ' ')}`,
  );
});
