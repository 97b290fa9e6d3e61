import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { saveNotes } from '@/lib/services/notes';
import { clearNoteDraft, setNoteDraft, useNoteDrafts } from '@/lib/stores/noteDrafts';
import { showToast } from '@/lib/stores/toast';
import type { Recording } from '@/types/recording';

import { useLocalizer } from './useLocalizer';
import { useServiceMutation } from './useService';

export const AUTOSAVE_DELAY_MS = 800;

export interface NotesAutosave {
  notes: string;
  status: 'saved' | 'saving' | 'failed';
  setNotes: (notes: string) => void;
  saveDraft: () => Promise<boolean>;
}

/** Saves after a pause in typing, when the app leaves the foreground and on unmount. */
export function useNotesAutosave({ id: recordingId, notes: savedNotes }: Recording): NotesAutosave {
  const { t } = useLocalizer();
  const draft = useNoteDrafts((drafts) => drafts[recordingId]);
  const { mutateAsync, isError } = useServiceMutation(saveNotes, { onError: undefined });

  /** Resolves `false` when the write failed. The draft is then kept. */
  async function saveDraft(): Promise<boolean> {
    const notes = useNoteDrafts.getState()[recordingId];
    if (notes === undefined) return true;
    try {
      await mutateAsync({ recordingId, notes });
    } catch {
      return false;
    }
    clearNoteDraft(recordingId, notes);
    return true;
  }

  async function saveDraftOrOfferRetry(): Promise<void> {
    if (await saveDraft()) return;
    showToast({
      message: t('detail.notes.failed'),
      action: { label: t('common.retry'), onPress: saveDraftOrOfferRetry },
    });
  }

  const onAutosave = useEffectEvent(saveDraft);
  const onUnmount = useEffectEvent(saveDraftOrOfferRetry);

  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => void onAutosave(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void onAutosave());
    return () => {
      subscription.remove();
      void onUnmount();
    };
  }, []);

  const draftStatus = isError ? 'failed' : 'saving';
  return {
    notes: draft ?? savedNotes,
    status: draft === undefined ? 'saved' : draftStatus,
    setNotes: (notes) => setNoteDraft(recordingId, notes),
    saveDraft,
  };
}
