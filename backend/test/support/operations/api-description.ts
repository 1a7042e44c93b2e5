import { readFileSync } from 'node:fs';

interface OpenApiDocument {
  paths: Record<string, Record<string, { operationId: string; 'x-public'?: boolean }>>;
  components: {
    schemas: { SocketCommand: { anyOf: { properties: { event: { enum: [string] } } }[] } };
  };
}

/** An HTTP route, or with method `SOCKET` a socket command. */
export interface Operation {
  /** A route's `operationId`, or a command's event name. */
  name: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE' | 'SOCKET';
  pathTemplate: string;
  isPublic: boolean;
}

const PUBLIC_COMMANDS = ['authenticate', 'ping'];

const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
) as OpenApiDocument;

/** Everything that openapi.json describes. */
export const OPERATIONS: Operation[] = [
  ...Object.entries(document.paths).flatMap(([pathTemplate, routes]) =>
    Object.entries(routes).map(([method, route]) => ({
      name: route.operationId,
      method: method.toUpperCase() as Operation['method'],
      pathTemplate,
      isPublic: route['x-public'] === true,
    })),
  ),
  ...document.components.schemas.SocketCommand.anyOf.map(({ properties }) => {
    const [name] = properties.event.enum;
    const isPublic = PUBLIC_COMMANDS.includes(name);
    return { name, method: 'SOCKET' as const, pathTemplate: '', isPublic };
  }),
];
