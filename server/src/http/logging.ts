import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs name the route, never the URL, and leave out the query values that database errors carry. */
export function logOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
      err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
    },
  };
}
