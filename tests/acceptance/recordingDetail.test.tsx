import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { damageSamples } from '@/dev/scenarios/faults';
import { AUTOSAVE_DELAY_MS } from '@/lib/hooks/useNotesAutosave';
import { countUnreadAlerts } from '@/lib/services/alerts';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { useNoteDrafts } from '@/lib/stores/noteDrafts';
import { createEcgFixture } from '@/tests/support/dependencies';
import {
  importRecording,
  listSignalLabels,
  openRecording,
  selectTab,
} from '@/tests/support/detailScreen';
import { injectWriteFailure } from '@/tests/support/faultInjection';
import { getRowLabels, pullToRefresh } from '@/tests/support/recordingsScreen';
import { pressButton, renderApp, waitForIdle } from '@/tests/support/renderApp';

describe('the recording', () => {
  test("shows the classification as the watch's label", async () => {
    await openRecording({ header: { deviceClassification: 'atrialFibrillation' } });

    expect(screen.getByText('Apple Watch label: Atrial Fibrillation')).toBeOnTheScreen();
  });

  test.each(['Signal', 'Template', 'HRV', 'Notes'])(
    'carries the disclaimer on %s',
    async (name) => {
      await openRecording();

      await selectTab(name);

      expect(screen.getByText(/^Not a substitute for professional/)).toBeOnTheScreen();
    },
  );

  test('says what to do at a QTc of 500 ms or more', async () => {
    await openRecording({ hrBpm: 60, qtMs: 530 });

    expect(screen.getByText(/contact a doctor today/)).toBeOnTheScreen();
  });

  test('names a P duration that is out of range', async () => {
    const { analysis } = await openRecording({ pMs: 145, prMs: 200, pAmplitudeUv: 150 });

    expect(screen.getByText(`P is ${analysis.pMs} ms, above your range.`)).toBeOnTheScreen();
  });

  test('gives the reason for a missing QT', async () => {
    await openRecording({ tAmplitudeUv: 0 });

    expect(screen.getByText('QT and QTc not measured: T wave too flat.')).toBeOnTheScreen();
  });

  test('has its alerts marked as read when it opens', async () => {
    const { dependencies, path } = await importRecording({ qtMs: 480 });
    expect(await countUnreadAlerts(dependencies)).toBeGreaterThan(0);

    await renderApp(dependencies, path);

    expect(await countUnreadAlerts(dependencies)).toBe(0);
  });

  test('is shared through Export', async () => {
    const { recordingId } = await openRecording();

    await pressButton('Share recording');

    expect(screen).toHavePathname('/export');
    expect(screen).toHaveSearchParams(expect.objectContaining({ recordingId }));
  });

  test('shows only its trace and advice when it is unreadable', async () => {
    await openRecording({ durationS: 4 });

    expect(screen.getByRole('img', { name: 'ECG trace of 4 s' })).toBeOnTheScreen();
    expect(screen.getByText('Record again')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Template' })).toBeNull();
  });

  test('names a missing sample rate', async () => {
    await openRecording({ header: { sampleRateHz: null } });

    expect(screen.getByText(/^The watch gave no sample rate/)).toBeOnTheScreen();
  });

  test('leads to Recordings when its id is unknown', async () => {
    const { dependencies } = await importRecording();
    await renderApp(dependencies, '/recording/unknown');
    expect(screen.getByText('Recording not found')).toBeOnTheScreen();

    await pressButton('Go to Recordings');

    expect(screen).toHavePathname('/');
  });
});

describe('Signal', () => {
  test('labels each interval in ms', async () => {
    const { analysis } = await openRecording();
    const { pMs, prMs, qrsMs, tMs, qtMs, rrMs } = analysis;

    expect(listSignalLabels()).toEqual(
      expect.arrayContaining([
        ...[pMs, prMs, qrsMs, tMs, qtMs].map((valueMs) => `${valueMs} ms`),
        `RR ${Math.round(rrMs[0]!)} ms`,
      ]),
    );
  });

  test('decrypts no samples until it opens', async () => {
    const { dependencies, path } = await importRecording();
    const decrypt = jest.spyOn(dependencies.cipher, 'decrypt');
    await renderApp(dependencies, `${path}/hrv`);
    expect(decrypt).not.toHaveBeenCalled();

    await selectTab('Signal');

    expect(decrypt).toHaveBeenCalledTimes(1);
  });

  test('reports damaged samples while Template keeps working', async () => {
    const { dependencies, recordingId, path } = await importRecording();
    await damageSamples(dependencies, recordingId);
    await renderApp(dependencies, path);
    expect(screen.getByText('The trace cannot be shown')).toBeOnTheScreen();

    await selectTab('Template');

    expect(screen.getByRole('adjustable', { name: 'T end' })).toBeOnTheScreen();
  });
});

describe('HRV', () => {
  test('check 7: a 30 s recording shows SDNN, RMSSD, both plots and the LF notice', async () => {
    const { dependencies, recordingId } = await openRecording({ durationS: 30 });
    const hrv = (await getRecordingDetail(dependencies, recordingId))!.hrv!;

    await selectTab('HRV');

    expect(screen.getByLabelText(`SDNN, ${Math.round(hrv.sdnnMs)} ms`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`RMSSD, ${Math.round(hrv.rmssdMs)} ms`)).toBeOnTheScreen();
    expect(screen.getByText('Poincaré plot')).toBeOnTheScreen();
    expect(screen.getByText('Histogram')).toBeOnTheScreen();
    expect(screen.getByText('Too short for frequency analysis (needs 60 s)')).toBeOnTheScreen();
    expect(screen.getByText('Indicative')).toBeOnTheScreen();
  });

  test('a 60 s recording shows LF and LF/HF instead of the notice', async () => {
    await openRecording({ durationS: 60 });

    await selectTab('HRV');

    expect(screen.getByLabelText(/LF \d+ ms², HF \d+ ms², LF\/HF \d/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Too short/)).toBeNull();
  });

  test('a tap on a value explains it', async () => {
    await openRecording();
    await selectTab('HRV');

    await pressButton(/^pNN50/);

    expect(screen.getByText(/changes by more than 50 ms/)).toBeOnTheScreen();
  });
});

describe('Notes', () => {
  const NOTE = "Dizzy after 2 flights'); <b>stairs</b>";

  beforeEach(() => useNoteDrafts.setState({}, true));

  async function typeNote() {
    const opened = await openRecording();
    await selectTab('Notes');
    fireEvent.changeText(screen.getByLabelText('Your notes'), NOTE);
    const getStoredNotes = async () =>
      (await getRecordingDetail(opened.dependencies, opened.recordingId))!.recording.notes;
    return { ...opened, getStoredNotes };
  }

  async function waitForAutosave() {
    await act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));
    await waitForIdle();
  }

  test('counts the characters', async () => {
    await typeNote();

    expect(screen.getByText(`${NOTE.length} / 2000`, { exact: false })).toBeOnTheScreen();
  });

  test('saves after a pause in typing', async () => {
    const { getStoredNotes } = await typeNote();

    await waitForAutosave();

    expect(await getStoredNotes()).toBe(NOTE);
  });

  test('saves at once when the user leaves', async () => {
    const { getStoredNotes } = await typeNote();

    await pressButton('Back');

    expect(await getStoredNotes()).toBe(NOTE);
  });

  test('saves at once when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { getStoredNotes } = await typeNote();

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
    await waitForIdle();

    expect(await getStoredNotes()).toBe(NOTE);
  });

  test('keeps the text and says so when a save fails', async () => {
    const { dependencies } = await typeNote();
    await injectWriteFailure(dependencies, 0);

    await waitForAutosave();

    expect(screen.getByRole('alert')).toHaveTextContent('Your note is not saved yet.');
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTE);
  });

  test('offers Retry when the save on leaving fails', async () => {
    const { dependencies, getStoredNotes } = await typeNote();
    await injectWriteFailure(dependencies, 0);
    await pressButton('Back');

    await pressButton('Retry');

    expect(await getStoredNotes()).toBe(NOTE);
  });
});

describe('Delete', () => {
  async function deleteOpenRecording() {
    const opened = await openRecording();
    await pressButton('Delete recording');
    await pressButton('Delete');
    return opened;
  }

  test('check 11: a deleted recording does not return after a refresh', async () => {
    const { dependencies } = await deleteOpenRecording();
    const newRecording = createEcgFixture({ seed: 2, rrSequenceMs: [750] });
    dependencies.healthStore.recordings.push(newRecording);

    await pullToRefresh();

    expect(getRowLabels()).toEqual([expect.stringContaining('80 bpm')]);
  });

  test('Undo restores the recording', async () => {
    const { dependencies, recordingId } = await deleteOpenRecording();

    await pressButton('Undo');

    expect(await getRecordingDetail(dependencies, recordingId)).not.toBeNull();
  });

  test('Cancel keeps the recording', async () => {
    const { dependencies, recordingId } = await openRecording();
    await pressButton('Delete recording');

    await pressButton('Cancel');

    expect(await getRecordingDetail(dependencies, recordingId)).not.toBeNull();
  });
});
