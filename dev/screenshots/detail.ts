import type { Page } from 'playwright-core';

import type { ScreenState } from './screenState';
import { DETAIL_RECORDING_ID } from '../scenarios/detail';

const NOTE = 'Started the new tablets this morning. Felt a little dizzy after the stairs.';

const SIGNAL_CASES = [
  'slow',
  'fast',
  'cautions',
  'noisy',
  'no-p',
  'flat-t',
  'tall',
  'transient',
  'gap',
  'unreadable',
  'no-sample-rate',
  'damaged',
];
const TEMPLATE_CASES = ['fast', 'cautions', 'flat-t'];
const HRV_CASES = ['60s', 'noisy', 'no-hrv'];

type TabName = 'signal' | 'template' | 'hrv' | 'notes';

function createState(
  tabName: TabName,
  suffix: string,
  overrides: Partial<ScreenState> = {},
): ScreenState {
  return {
    name: `detail-${tabName}-${suffix}`,
    scenario: 'detail',
    path: `/recording/${DETAIL_RECORDING_ID}${tabName === 'signal' ? '' : `/${tabName}`}`,
    reachState: (page) => page.getByLabel('Loading').last().waitFor({ state: 'hidden' }),
    ...overrides,
  };
}

function listCaseStates(tabName: TabName, caseNames: string[]): ScreenState[] {
  return [
    createState(tabName, 'default'),
    ...caseNames.map((name) => createState(tabName, name, { scenario: `detail-${name}` })),
  ];
}

async function dragMarker(page: Page, name: string, distancePt: number): Promise<void> {
  const marker = page.getByRole('slider', { name });
  await marker.hover();
  const box = await marker.boundingBox();
  if (!box) throw new Error(`Marker "${name}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distancePt, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

export const DETAIL_STATES: ScreenState[] = [
  ...listCaseStates('signal', SIGNAL_CASES),
  createState('signal', 'zoomed', {
    async reachState(page) {
      await page.getByRole('slider', { name: 'Position in the recording' }).click();
      await page.getByRole('radio', { name: '2×' }).click();
    },
  }),
  createState('signal', 'delete', {
    reachState: (page) => page.getByRole('button', { name: 'Delete recording' }).click(),
  }),
  createState('signal', 'not-found', { path: '/recording/unknown' }),

  ...listCaseStates('template', TEMPLATE_CASES),
  createState('template', 'edited', { reachState: (page) => dragMarker(page, 'P end', 14) }),
  createState('template', 'invalid', { reachState: (page) => dragMarker(page, 'QRS end', -90) }),
  createState('template', 'no-p', {
    scenario: 'detail-no-p',
    reachState: (page) => page.getByRole('radio', { name: 'P start' }).click(),
  }),
  createState('template', 'unsaved', {
    async reachState(page) {
      await dragMarker(page, 'T end', -20);
      await page.getByRole('button', { name: 'Back' }).click();
    },
  }),

  ...listCaseStates('hrv', HRV_CASES),
  createState('hrv', 'explanation', {
    reachState: (page) => page.getByRole('button', { name: /^Poincaré plot/ }).click(),
  }),

  createState('notes', 'empty'),
  createState('notes', 'typing', {
    async reachState(page) {
      await page.getByRole('textbox').fill(NOTE);
      await page.getByText('Saved').waitFor();
    },
  }),
  createState('notes', 'failed', {
    scenario: 'detail-read-only',
    async reachState(page) {
      await page.getByRole('textbox').fill(NOTE);
      await page.getByRole('alert').waitFor();
    },
  }),
];
