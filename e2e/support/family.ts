import { API_URL } from './addresses';

export type MemberName =
  | 'parent' // Amina, the owner
  | 'co_parent' // Jonas
  | 'child' // Lena
  | 'young_child' // Mateo, without a login
  | 'service_worker' // Rosa
  | 'adult' // Emir
  | 'observer' // Helga
  | 'pet'; // Bruno

export interface TestMember {
  id: string;
  username: string;
  tokens: { access_token: string; refresh_token: string };
}

export interface TestFamily {
  id: string;
  password: string;
  members: Record<MemberName, TestMember>;
}

async function requestJson(method: string, path: string, body?: unknown, member?: TestMember) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(member && { Authorization: `Bearer ${member.tokens.access_token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** A new copy of the demo family. Premium and filled with records by default. */
export function createFamily(
  options: { tier?: 'free' | 'premium' | 'family_plus'; with_records?: boolean } = {},
): Promise<TestFamily> {
  return requestJson('POST', '/dev/demo-family', options);
}

/** Calls the API as a member. A route without a leading slash is relative to the family. */
export function callAs(
  family: TestFamily,
  name: MemberName,
  method: string,
  route: string,
  body?: unknown,
) {
  const path = route.startsWith('/') ? route : `/api/v1/families/${family.id}/${route}`;
  return requestJson(method, path, body, family.members[name]);
}
