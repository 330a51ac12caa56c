import { randomUUID } from 'expo-crypto';

import { callApi } from '@/lib/api/client';
import { sendHttpRequest } from '@/lib/api/http';
import { withAccessToken } from '@/lib/api/tokens';
import type { Schemas } from '@/lib/api/types';
import type { Replica } from '@/lib/sync/Replica';
import type { PickedDocument } from '@/platform/interfaces/documents';
import { getServices } from '@/platform/services';

export type ImportReport = Schemas['ImportReport'];
export type ImportOptions = Required<
  Pick<Schemas['CalendarImportRequest'], 'assignee_ids' | 'category' | 'applies_to_existing'>
>;

/** The server's limit, checked here too so that a large file is refused without an upload. */
export const MAX_CALENDAR_BYTES = 10 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 120_000;

export async function sendCalendar(
  familyId: string,
  document: PickedDocument,
  { assignee_ids, ...fields }: ImportOptions & { dry_run: boolean },
): Promise<ImportReport> {
  const body = new FormData();
  body.append('file', document.content);
  for (const memberId of assignee_ids) body.append('assignee_ids', memberId);
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  const report = await withAccessToken((accessToken) =>
    sendHttpRequest({
      method: 'post',
      path: `/api/v1/families/${familyId}/events/import`,
      headers: { Authorization: `Bearer ${accessToken}` },
      body,
      timeoutMs: IMPORT_TIMEOUT_MS,
    }),
  );
  return report as ImportReport;
}

export async function requestExport(replica: Replica): Promise<void> {
  await callApi('post', '/api/v1/families/{family_id}/exports', {
    params: { family_id: replica.familyId },
    body: { id: randomUUID() },
  });
  await replica.pull();
}

export async function shareExport(familyId: string, exportId: string): Promise<void> {
  // The native download cannot renew an expired token, and this request does.
  const { created_at } = await callApi('get', '/api/v1/families/{family_id}/exports/{id}', {
    params: { family_id: familyId, id: exportId },
  });
  const { apiUrl, documents } = getServices();
  await withAccessToken((accessToken) =>
    documents.shareArchive({
      url: `${apiUrl}/api/v1/families/${familyId}/exports/${exportId}/download`,
      headers: { Authorization: `Bearer ${accessToken}` },
      fileName: `porchlight-${created_at.slice(0, 10)}.zip`,
    }),
  );
}
