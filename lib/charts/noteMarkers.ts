import type { NumberedNote } from '@/lib/trends/notes';

import { clampValue } from './clampValue';
import { type Rectangle, roundCoordinate, type Scale } from './geometry';

/** A pill above the plot, centred on `x`. Notes that would collide share one, such as "3–7". */
export interface NoteMarker {
  x: number;
  width: number;
  firstNumber: number;
  lastNumber: number;
}

interface NoteMarkerOptions {
  notes: NumberedNote[];
  plot: Rectangle;
  getX: Scale;
  /** The height of a pill. Its text should be at most 70% of it. */
  size: number;
}

const CHARACTER_WIDTH_RATIO = 0.45;
const GAP_RATIO = 0.15;
/** With more notes than this, full-height guides would hide the readings. */
const MAX_FULL_GUIDE_COUNT = 20;

export function formatNoteMarker(
  { firstNumber, lastNumber }: Pick<NoteMarker, 'firstNumber' | 'lastNumber'>,
  formatNumber: (value: number) => string,
): string {
  const first = formatNumber(firstNumber);
  return firstNumber === lastNumber ? first : `${first}–${formatNumber(lastNumber)}`;
}

export function layoutNoteMarkers({ notes, plot, getX, size }: NoteMarkerOptions): NoteMarker[] {
  function createMarker(first: NumberedNote, last: NumberedNote): NoteMarker {
    const numbers = { firstNumber: first.number, lastNumber: last.number };
    const characterCount = formatNoteMarker(numbers, String).length;
    const width = size * (1 + (characterCount - 1) * CHARACTER_WIDTH_RATIO);
    const middle = (getX(first.recording.startedAt) + getX(last.recording.startedAt)) / 2;
    const x = clampValue(middle, plot.x + width / 2, plot.x + plot.width - width / 2);
    return { x, width, ...numbers };
  }

  function isColliding(left: NoteMarker, right: NoteMarker): boolean {
    return right.x - left.x < (left.width + right.width) / 2 + size * GAP_RATIO;
  }

  const groups: { first: NumberedNote; marker: NoteMarker }[] = [];
  for (const note of notes) {
    let group = { first: note, marker: createMarker(note, note) };
    while (groups.length > 0 && isColliding(groups[groups.length - 1].marker, group.marker)) {
      const [{ first }] = groups.splice(-1);
      group = { first, marker: createMarker(first, note) };
    }
    groups.push(group);
  }
  return groups.map(({ marker }) => marker);
}

/** Returns one vertical line per note, from the top of the plot. */
export function buildNoteGuidePath({ notes, plot, getX, size }: NoteMarkerOptions): string {
  const length = notes.length > MAX_FULL_GUIDE_COUNT ? size / 3 : plot.height;
  const xs = new Set(notes.map(({ recording }) => roundCoordinate(getX(recording.startedAt))));
  return [...xs].map((x) => `M${x},${plot.y}v${roundCoordinate(length)}`).join('');
}
