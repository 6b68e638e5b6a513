import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { DocumentPicker, FileViewer, ShareSheet, TypedFile } from '../../src/services/sharing';
import { createTemporaryPath, type Disk } from './disk';

/** A file outside the app's storage. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

/** The content is captured when the file is handed over, so it outlives the app's copy. */
type ReceivedFile = TypedFile & ExternalFile;

function receiveFile(disk: Disk, file: TypedFile): ReceivedFile {
  const bytes = new Uint8Array(readFileSync(disk.getSystemPath(file.path)));
  return { ...file, name: basename(file.path), bytes };
}

export function createFakeShareSheet(disk: Disk) {
  const shareSheet = {
    sharedFiles: [] as ReceivedFile[],
    sharedTexts: [] as string[],
    async shareFile(file: TypedFile) {
      shareSheet.sharedFiles.push(receiveFile(disk, file));
    },
    async shareText(text: string) {
      shareSheet.sharedTexts.push(text);
    },
  };
  return shareSheet satisfies ShareSheet;
}

export function createFakeFileViewer(disk: Disk) {
  const fileViewer = {
    isViewerInstalled: true,
    openedFiles: [] as ReceivedFile[],
    async openFile(file: TypedFile): ReturnType<FileViewer['openFile']> {
      if (!fileViewer.isViewerInstalled) return 'unsupported';
      fileViewer.openedFiles.push(receiveFile(disk, file));
      return 'opened';
    },
  };
  return fileViewer satisfies FileViewer;
}

export function createFakeDocumentPicker(disk: Disk) {
  const documentPicker = {
    /** Each `pickFile` call takes the first. With none queued, the user cancels. */
    queuedFiles: [] as ExternalFile[],
    isSaveCancelled: false,
    savedFiles: [] as ReceivedFile[],
    async pickFile(): ReturnType<DocumentPicker['pickFile']> {
      const file = documentPicker.queuedFiles.shift();
      if (!file) return null;
      const path = createTemporaryPath('picked');
      writeFileSync(disk.prepareWrite(path), file.bytes);
      return { path, name: file.name, byteCount: file.bytes.length };
    },
    async saveFile(file: TypedFile): ReturnType<DocumentPicker['saveFile']> {
      if (documentPicker.isSaveCancelled) return null;
      const savedFile = receiveFile(disk, file);
      documentPicker.savedFiles.push(savedFile);
      return {
        readBack: async (destination) => writeFileSync(disk.prepareWrite(destination), savedFile.bytes),
      };
    },
  };
  return documentPicker satisfies DocumentPicker;
}
