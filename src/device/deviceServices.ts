import { Platform } from 'react-native';

import type { Services } from '../services/services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileStore } from './deviceFileStore';
import { deviceImageConverter } from './deviceImageConverter';
import { deviceLinks } from './deviceLinks';
import { createDeviceNotifications } from './deviceNotifications';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePrinter } from './devicePrinter';
import { deviceFileViewer, deviceShareSheet } from './deviceSharing';
import { deviceSqlite } from './deviceSqlite';
import { deviceCryptography, deviceSystem } from './deviceSystem';
import { IosDatePicker } from './IosDatePicker';
import { showAlert } from './showAlert';

export function createDeviceServices(): Services {
  return {
    clock: { getNow: () => new Date() },
    cryptography: deviceCryptography,
    dialogs: { showDialog: showAlert, DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker },
    documentPicker: deviceDocumentPicker,
    files: deviceFileStore,
    fileViewer: deviceFileViewer,
    imageConverter: deviceImageConverter,
    links: deviceLinks,
    notifications: createDeviceNotifications(),
    photoPicker: devicePhotoPicker,
    printer: devicePrinter,
    shareSheet: deviceShareSheet,
    sqlite: deviceSqlite,
    system: deviceSystem,
  };
}
