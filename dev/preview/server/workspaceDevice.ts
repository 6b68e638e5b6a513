import { resolve } from 'node:path';

import { drawLetter } from '../../sampleData/drawLetter';
import { createNodeServices, type NodeServices } from '../../standIns/nodeServices';
import type { Device } from './serverFunctions';
import type { PageClient } from './standInServer';

export function getWorkspaceDirectory(workspace: string): string {
  if (!/^[\w-]+$/.test(workspace)) {
    throw new Error(`workspace "${workspace}" must consist of letters, digits, "_" and "-"`);
  }
  return resolve(__dirname, '../../../.preview-data', workspace);
}

/** Makes the fakes interactive: files come from and go to the browser, and the camera draws a letter. */
function connectFakesToPage(services: NodeServices, page: PageClient) {
  const { documentPicker, fileViewer, photoPicker, shareSheet } = services;
  const { pickFile, saveFile } = documentPicker;
  const { takePhoto, pickFromLibrary } = photoPicker;

  async function downloadFile({ path }: Parameters<typeof saveFile>[0]) {
    await page.downloadFile({ name: path.replace(/.*\//, ''), bytes: await services.files.readBytes(path) });
  }

  documentPicker.pickFile = async () => {
    const file = await page.chooseFile();
    documentPicker.queuedFiles = file ? [file] : [];
    return pickFile();
  };
  documentPicker.saveFile = (file) => downloadFile(file).then(() => saveFile(file));
  fileViewer.openFile = (file) => downloadFile(file).then(() => 'opened');
  shareSheet.shareFile = downloadFile;
  shareSheet.shareText = (text) => page.showText(text);
  photoPicker.takePhoto = () => {
    photoPicker.queuedPhotos = [drawLetter({ organization: 'Water Board', title: 'Notice of works' })];
    return takePhoto();
  };
  photoPicker.pickFromLibrary = () => {
    photoPicker.queuedPhotos = [drawLetter({ organization: 'City Treasury', title: 'Receipt' })];
    return pickFromLibrary();
  };
}

/** The page's query may hold `workspace` (a data directory), `now` (a fixed clock) and `locale`. */
export function createWorkspaceDevice(query: URLSearchParams, page: PageClient): Device {
  const services = createNodeServices({
    rootDirectory: getWorkspaceDirectory(query.get('workspace') ?? 'default'),
    now: query.get('now') ?? undefined,
    languageTag: query.get('locale') ?? undefined,
  });
  services.notifications.isPermissionGranted = true;
  connectFakesToPage(services, page);
  return { services, isClockFixed: query.has('now') };
}
