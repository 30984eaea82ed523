/** A stand-in for the dataset server. It uses no Jest global, so Playwright can start it too. */
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { DatasetChanges } from '../src/sync/apiTypes';
import { createReleaseHistory } from './releaseHistory';

export type ServerBehavior =
  | 'normal'
  /** Resets the connection without a response. */
  | 'refuse'
  | 'serverError'
  /** A sign-in page with status 200. */
  | 'captivePortal'
  /** A complete HTTP response that holds half of the JSON. */
  | 'truncatedJson'
  /** Sends half of the body and keeps the connection open. */
  | 'stalledBody'
  /** Sends half of the body and closes the connection. */
  | 'cutOff'
  | { delayMs: number }
  /** Answers with this payload in place of the published one. */
  | { payload: unknown };

export type Route = '/dataset/meta' | '/dataset/changes';

export type RecordedRequest = {
  method: string;
  /** The path and query. */
  url: string;
  headers: http.IncomingHttpHeaders;
  body: string;
};

export type DatasetServer = {
  url: string;
  requests: RecordedRequest[];
  /** Takes a whole dataset. The server derives the changes, as the real one does. */
  publish(dataset: DatasetChanges): void;
  /** Applies to `route`, or to both routes without it, until it is set again. */
  setBehavior(behavior: ServerBehavior, route?: Route): void;
  close(): Promise<void>;
};

const ROUTES: Route[] = ['/dataset/meta', '/dataset/changes'];

export async function startDatasetServer(): Promise<DatasetServer> {
  const history = createReleaseHistory();
  const behaviors = new Map<string, ServerBehavior>(ROUTES.map((route) => [route, 'normal']));
  const requests: RecordedRequest[] = [];

  const server = http.createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    requests.push({ method, url, headers, body: await readText(request).catch(() => '') });
    response.setHeader('Access-Control-Allow-Origin', '*');

    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const behavior = behaviors.get(pathname);
    if (method !== 'GET' || !behavior) return sendError(response, 404);
    const payload =
      history.getLatestMeta() && pathname === '/dataset/changes'
        ? history.getChanges(searchParams.get('since') ?? undefined)
        : history.getLatestMeta();
    respond(response, behavior, payload);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    publish: history.publish,
    setBehavior(behavior, route) {
      for (const path of route ? [route] : ROUTES) behaviors.set(path, behavior);
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** `payload` is undefined while nothing is published. */
function respond(response: http.ServerResponse, behavior: ServerBehavior, payload: unknown): void {
  if (typeof behavior === 'object') {
    if ('payload' in behavior) return respond(response, 'normal', behavior.payload);
    const timer = setTimeout(() => respond(response, 'normal', payload), behavior.delayMs);
    response.on('close', () => clearTimeout(timer));
    return;
  }

  const body = Buffer.from(JSON.stringify(payload ?? null));
  const firstHalf = body.subarray(0, Math.floor(body.length / 2));
  switch (behavior) {
    case 'normal':
      return payload === undefined ? sendError(response, 503) : sendBody(response, 200, body);
    case 'refuse':
      response.socket?.resetAndDestroy();
      return;
    case 'serverError':
      return sendError(response, 500);
    case 'captivePortal':
      return sendBody(response, 200, '<!doctype html><h1>Sign in to Wi-Fi</h1>', 'text/html');
    case 'truncatedJson':
      return sendBody(response, 200, firstHalf);
    case 'stalledBody':
    case 'cutOff':
      response.writeHead(200, {
        'Content-Type': 'application/json',
        'Content-Length': body.length,
      });
      response.write(firstHalf, () => {
        if (behavior === 'cutOff') response.destroy();
      });
  }
}

function sendError(response: http.ServerResponse, status: number): void {
  sendBody(response, status, JSON.stringify({ error: http.STATUS_CODES[status] }));
}

function sendBody(
  response: http.ServerResponse,
  status: number,
  body: Buffer | string,
  contentType = 'application/json',
): void {
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}
