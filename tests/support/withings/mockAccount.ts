import type { ControlRequest, ControlResponse } from '@/dev/withings/control';
import { createHeartItems } from '@/dev/withings/recordings';
import type { Operation } from '@/dev/withings/state';

async function sendControlRequest(request: ControlRequest): Promise<ControlResponse> {
  const url = `http://${process.env.WITHINGS_MOCK_HOST}/control`;
  return (await fetch(url, { method: 'POST', body: JSON.stringify(request) })).json();
}

export async function getRedirectUrl(url: string, options?: RequestInit) {
  return (await fetch(url, { ...options, redirect: 'manual' })).headers.get('location')!;
}

/** Creates an account on the Withings mock that no other test shares. */
export async function createMockAccount(items = createHeartItems(2, Date.now())) {
  const { userId } = await sendControlRequest({ addItems: items });
  const updateAccount = (request: ControlRequest) => sendControlRequest({ ...request, userId });

  /** Submits the consent form and returns the callback URL that Withings redirects to. */
  const submitConsent = (authorizationUrl: string, decision = 'allow') =>
    getRedirectUrl(authorizationUrl, {
      method: 'POST',
      body: new URLSearchParams({ userid: String(userId), decision }),
    });

  return {
    items,
    update: updateAccount,
    submitConsent,
    /** Acts as the auth browser, and returns the app URL at which the flow ends. */
    completeConsent: async (authorizationUrl: string, decision?: string) =>
      getRedirectUrl(await submitConsent(authorizationUrl, decision)),
    queueStatuses: (operation: Operation, statuses: number[]) =>
      updateAccount({ addFaults: statuses.map((status) => ({ operation, reply: { status } })) }),
    getRequestLog: async () => (await updateAccount({})).requestLog,
    countRequests: async (operation: Operation) =>
      (await updateAccount({})).requestLog.filter((logged) => logged === operation).length,
  };
}

export type MockAccount = Awaited<ReturnType<typeof createMockAccount>>;
