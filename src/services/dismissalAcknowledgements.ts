// Records, on this device only, which dismissed payments the member who took them has seen.
import type {Workspace} from './session/workspace';

function getStorageKey({session}: Workspace): string {
  return `acknowledgedPaymentIds.${session.member.id}`;
}

export async function listAcknowledgedPaymentIds(
  workspace: Workspace,
): Promise<string[]> {
  const json = await workspace.platform.preferences.getItem(
    getStorageKey(workspace),
  );
  return json === null ? [] : JSON.parse(json);
}

export async function acknowledgeDismissal(
  workspace: Workspace,
  paymentId: string,
): Promise<void> {
  const paymentIds = await listAcknowledgedPaymentIds(workspace);
  await workspace.platform.preferences.setItem(
    getStorageKey(workspace),
    JSON.stringify([...paymentIds, paymentId]),
  );
}
