import { createBirpc, type BirpcReturn } from 'birpc';

import type { ExternalFile } from '../../standIns/fakeSharing';
import { getStandInPort } from '../ports';
import { CHANNEL_OPTIONS, type PageFunctions, type ServerFunctions } from '../protocol';

export type ServerClient = BirpcReturn<ServerFunctions, PageFunctions>;

async function chooseFile(): Promise<ExternalFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}

function downloadFile({ name, bytes }: ExternalFile) {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Connects to the stand-in server of `npm run dev`, or to the one that `standInPort` in the URL names. */
export async function connectToServer(openLink: (url: string) => void): Promise<ServerClient> {
  const query = new URLSearchParams(location.search);
  if (!query.has('locale')) query.set('locale', navigator.language);
  const port = query.get('standInPort') ?? getStandInPort(Number(location.port));
  const socket = new WebSocket(`ws://127.0.0.1:${port}/?${query.toString()}`);
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () =>
      reject(new Error(`No stand-in server on port ${port} accepts this page`)),
    );
  });
  return createBirpc<ServerFunctions, PageFunctions>(
    { openLink, chooseFile, downloadFile, showText: (text) => window.alert(text) },
    {
      ...CHANNEL_OPTIONS,
      post: (data: string) => socket.send(data),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
    },
  );
}
