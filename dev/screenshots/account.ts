import type { Page } from 'playwright-core';

import type { Credentials } from '@/types/account';

import type { ScreenState } from './screenState';
import { TEST_LOGINS } from '../account/testLogins';

const [LOGIN, OTHER_LOGIN] = TEST_LOGINS;
const LOGIN_AFTER_RESET = { ...LOGIN, password: OTHER_LOGIN.password };

type Step = (page: Page) => Promise<unknown>;

function pressButton(name: string): Step {
  return (page) => page.getByRole('button', { name, exact: true }).last().click();
}

function waitForText(text: string): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

function waitForProgress(page: Page): Promise<void> {
  return page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
}

function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

function submitCredentials(action: string, { email, password }: Credentials): Step[] {
  return [
    pressButton(action),
    fillField('Email', email),
    fillField('Password', password),
    pressButton(action),
  ];
}

function createState(name: string, scenario = name, steps: Step[] = []): ScreenState {
  return {
    name: `account-${name}`,
    scenario: `account-${scenario}`,
    path: '/account',
    async reachState(page) {
      for (const step of steps) await step(page);
    },
  };
}

const SIGN_IN = submitCredentials('Sign in', LOGIN);
const SIGN_UP = [...submitCredentials('Create account', OTHER_LOGIN), waitForText('Copy')];
const SIGN_IN_AFTER_RESET = submitCredentials('Sign in', LOGIN_AFTER_RESET);

export const ACCOUNT_STATES: ScreenState[] = [
  createState('unavailable'),
  createState('signed-out'),
  createState('sign-in', 'signed-out', [pressButton('Sign in')]),
  createState('sign-in-spinner', 'slow-server', SIGN_IN),
  createState('sign-in-timeout', 'slow-server', [...SIGN_IN, waitForText('Could not sign in')]),
  createState('sign-in-refused', 'signed-out', SIGN_IN_AFTER_RESET),
  createState('sign-up', 'signed-out', [pressButton('Create account')]),
  createState(
    'sign-up-invalid',
    'signed-out',
    submitCredentials('Create account', { email: 'maria@', password: 'short' }),
  ),
  createState('sign-up-in-use', 'signed-out', submitCredentials('Create account', LOGIN)),
  createState('reset', 'signed-out', [
    ...SIGN_IN_AFTER_RESET,
    pressButton('Forgot your password?'),
  ]),
  createState('reset-sent', 'signed-out', [
    ...SIGN_IN_AFTER_RESET,
    pressButton('Forgot your password?'),
    pressButton('Send link'),
  ]),
  createState('code-shown', 'signed-out', SIGN_UP),
  createState('code-unsaved', 'signed-out', [...SIGN_UP, pressButton('Back')]),
  createState('code-asked', 'password-reset', [...SIGN_IN_AFTER_RESET, waitForText('Open backup')]),
  createState('code-wrong', 'password-reset', [
    ...SIGN_IN_AFTER_RESET,
    fillField('Recovery code', '7K2M-9QXD-4HWB-C8RT-5NEG-3VYA'),
    pressButton('Open backup'),
  ]),
  createState('new-backup', 'password-reset', [
    ...SIGN_IN_AFTER_RESET,
    pressButton('Start a new backup'),
  ]),
  createState('locked'),
  createState('other-user'),
  createState('backing-up', 'backing-up', [waitForProgress]),
  createState('restoring', 'slow-restore', [...SIGN_IN, waitForText('30 of')]),
  createState('damaged', 'damaged', [...SIGN_IN, waitForText('damaged')]),
  createState('backed-up'),
  createState('queued'),
  createState('sign-out', 'backed-up', [pressButton('Sign out')]),
  createState('delete', 'locked', [pressButton('Delete cloud data')]),
];
