import type { Dialogs } from '../../../src/services/dialogs';
import type { Services } from '../../../src/services/services';
import { createFakeLinks } from '../../standIns/fakeSystem';
import type { RemoteServiceName } from '../protocol';
import { connectToServer } from './connectToServer';
import { createRemoteSqlite } from './remoteSqlite';

/** Services that forward to the Node stand-ins. Only synchronous methods run in the page. */
export async function createPreviewServices(dialogs: Dialogs) {
  const pageLinks = createFakeLinks();
  const server = await connectToServer(pageLinks.openUrl);
  const { appVersion, locale, fixedNow, systemPathPrefix, fileUrlPrefix } = await server.getEnvironment();

  function forwardService<Name extends RemoteServiceName>(
    name: Name,
    pageMembers: Partial<Services[Name]> = {},
  ) {
    return new Proxy(pageMembers, {
      get(target, methodName) {
        // React's development build inspects props, and must not trigger a call.
        if (typeof methodName === 'symbol' || methodName in target) return Reflect.get(target, methodName);

        return (...parameters: unknown[]) => server.callService(name, methodName, parameters);
      },
    }) as Services[Name];
  }

  const services: Services = {
    clock: { getNow: () => new Date(fixedNow ?? Date.now()) },
    cryptography: forwardService('cryptography', { createId: () => crypto.randomUUID() }),
    dialogs,
    documentPicker: forwardService('documentPicker', {
      async saveFile(file) {
        const savedFileId = await server.saveFile(file);
        if (savedFileId === null) return null;
        return { readBack: (destination) => server.readSavedFile(savedFileId, destination) };
      },
    }),
    files: forwardService('files', { getUri: (path) => fileUrlPrefix + encodeURIComponent(path) }),
    fileViewer: forwardService('fileViewer'),
    imageConverter: forwardService('imageConverter'),
    links: forwardService('links', { subscribe: pageLinks.subscribe }),
    notifications: forwardService('notifications'),
    photoPicker: forwardService('photoPicker'),
    printer: forwardService('printer'),
    shareSheet: forwardService('shareSheet'),
    sqlite: createRemoteSqlite(server, systemPathPrefix),
    system: forwardService('system', { appVersion, getLocale: () => locale }),
  };
  return { services, server, openLink: pageLinks.openUrl };
}
