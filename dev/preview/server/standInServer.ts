import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createBirpc, type BirpcReturn } from 'birpc';
import { WebSocketServer, type WebSocket } from 'ws';

import type { FileStore, StoragePath } from '../../../src/services/files';
import { CHANNEL_OPTIONS, type PageFunctions } from '../protocol';
import { createServerFunctions, type Device } from './serverFunctions';

export type PageClient = BirpcReturn<PageFunctions, object>;

interface StandInServerOptions {
  /** 0 selects a free port. */
  port: number;
  allowedOrigin: string;
  /** Called for each page load, with the query of the page's URL. */
  createDevice(query: URLSearchParams, page: PageClient): Device;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Gives the preview page the Node stand-ins. It listens on loopback and accepts one origin. */
export async function startStandInServer({ port, allowedOrigin, createDevice }: StandInServerOptions) {
  // An image request has no Origin header, so a file URL holds a token that only the page knows.
  const filesByToken = new Map<string, FileStore>();

  async function serveFile(request: IncomingMessage, response: ServerResponse) {
    try {
      const [, token = '', ...segments] = decodeURIComponent(request.url ?? '').split('/');
      const bytes = await filesByToken.get(token)?.readBytes(segments.join('/') as StoragePath);
      response.writeHead(bytes ? 200 : 404).end(bytes);
    } catch {
      response.writeHead(404).end();
    }
  }

  function servePage(socket: WebSocket, request: IncomingMessage) {
    const token = randomUUID();
    const page = createBirpc<PageFunctions, object>(
      {},
      {
        ...CHANNEL_OPTIONS,
        post: (data: string) => socket.send(data),
        on: (listener) => socket.on('message', listener),
      },
    );
    const device = createDevice(new URL(request.url ?? '', allowedOrigin).searchParams, page);
    const fileUrlPrefix = `http://${LOOPBACK_ADDRESS}:${request.socket.localPort}/${token}/`;
    const { functions, closeConnections } = createServerFunctions(device, fileUrlPrefix);
    const unsubscribeFromLinks = device.services.links.subscribe((url) => void page.openLink(url));
    Object.assign(page.$functions, functions);
    filesByToken.set(token, device.services.files);
    socket.on('close', () => {
      filesByToken.delete(token);
      unsubscribeFromLinks();
      void closeConnections();
    });
  }

  const server = createServer((request, response) => void serveFile(request, response));
  const sockets = new WebSocketServer({
    server,
    verifyClient: ({ origin }: { origin: string }) => origin === allowedOrigin,
  });
  sockets.on('connection', (socket, request) => {
    try {
      servePage(socket, request);
    } catch (error) {
      console.error(error);
      socket.close();
    }
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      server.close();
    },
  };
}
