/** What the system shows on the app's behalf, by language tag. Spanish and Chinese are machine-translated. */
export const NATIVE_STRINGS = {
  en: {
    appName: 'Doc Register',
    cameraPurpose: 'The camera photographs documents for their records. The photos stay on this device.',
    libraryPurpose: 'Photos that you choose are added to a record. They stay on this device.',
  },
  es: {
    appName: 'Registro',
    cameraPurpose:
      'La cámara se usa para fotografiar los documentos del registro. Las fotos se quedan en este dispositivo.',
    libraryPurpose: 'Las fotos que elija se añaden a un asiento. Se quedan en este dispositivo.',
  },
  'zh-Hans': {
    appName: '收发文登记',
    cameraPurpose: '相机用于拍摄公文，并将照片添加到记录。照片仅保存在本机。',
    libraryPurpose: '您选择的照片将添加到记录，且仅保存在本机。',
  },
};
