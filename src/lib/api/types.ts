import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Path = keyof paths;
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Json<T> = { content: { 'application/json': T } };

export type RequestBody<P extends Path, M extends Method> = paths[P][M] extends {
  requestBody?: Json<infer Body>;
}
  ? Body
  : never;

export type ResponseBody<P extends Path, M extends Method> = paths[P][M] extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> } | { 202: Json<infer Body> };
}
  ? Body
  : void;

type FamilyPrefix = '/api/v1/families/{family_id}/';
type RemovePrefix<P> = P extends `${FamilyPrefix}${infer Route}` ? Route : never;

/** A path below /api/v1/families/{family_id}/, such as `list-items/{id}/check`. */
export type FamilyRoute = RemovePrefix<Path>;
export type FamilyPath<R extends string> = `${FamilyPrefix}${R}` & Path;

export type Me = Schemas['Me'];
export type Family = Schemas['Family'];
export type Member = Schemas['Member'];
export type Role = Member['role'];
