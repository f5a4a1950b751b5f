import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that define `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown }
    ? Path
    : never;
}[keyof paths];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Content };
}
  ? Content
  : void;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { requestBody?: infer Body }
  ? Body extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : JsonContent<NonNullable<Body>>
  : never;

export type RequestParameters<
  Method extends HttpMethod,
  Path extends keyof paths,
  Location extends 'path' | 'query',
> = paths[Path][Method] extends {
  parameters: { [Key in Location]?: infer Value };
}
  ? Value
  : never;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
