import type { Catalog } from '../catalog';

export const spreadsheets: Catalog['spreadsheets'] = {
  sheetName: 'Registro',
  yes: 'Sí',
  columns: {
    direction: 'Entrada/salida',
    registerNo: 'Número',
    documentDate: 'Fecha',
    organization: 'Entidad',
    categoryName: 'Nombre de categoría',
    importProblem: 'Problema de importación',
  },
  separators: { comma: 'Coma', semicolon: 'Punto y coma', tab: 'Tabulador', bar: 'Barra vertical' },
  encodings: {
    'utf-8': 'Unicode (UTF-8)',
    'utf-16le': 'Unicode (UTF-16 LE)',
    'utf-16be': 'Unicode (UTF-16 BE)',
    'windows-1252': 'Occidental (Windows)',
    macintosh: 'Occidental (Mac)',
    gb18030: 'Chino simplificado (GBK)',
    big5: 'Chino tradicional (Big5)',
    shift_jis: 'Japonés (Shift JIS)',
    'euc-jp': 'Japonés (EUC)',
    'euc-kr': 'Coreano (EUC)',
    'windows-1250': 'Centroeuropeo (Windows)',
    'iso-8859-2': 'Centroeuropeo (ISO)',
    'windows-1251': 'Cirílico (Windows)',
    'koi8-r': 'Cirílico (KOI8-R)',
    'windows-1253': 'Griego (Windows)',
    'iso-8859-7': 'Griego (ISO)',
    'windows-1254': 'Turco (Windows)',
    'windows-1255': 'Hebreo (Windows)',
    'windows-1256': 'Árabe (Windows)',
    'windows-1257': 'Báltico (Windows)',
    'windows-1258': 'Vietnamita (Windows)',
    'windows-874': 'Tailandés (Windows)',
  },
  errors: {
    unreadable:
      'Este archivo no es una hoja de cálculo o está dañado. Elija un archivo XLSX, XLS, ODS o CSV.',
    passwordProtected: 'Este archivo tiene contraseña. Guárdelo de nuevo sin ella e importe ese archivo.',
    empty: 'Este archivo no tiene filas que importar. Elija el que contiene su registro.',
    fileTooLarge:
      'Este archivo supera los {{limit, number}} MB. Divídalo, por ejemplo por años, e importe cada parte.',
    unpackedTooLarge:
      'Descomprimido, este archivo supera los {{limit, number}} MB. Guarde la hoja como CSV e impórtela.',
    tooManyRows: {
      workbook: 'Este archivo tiene más de {{limit, number}} filas. Guarde la hoja como CSV e impórtela.',
      text: 'Este archivo tiene más de {{limit, number}} filas. Divídalo, por ejemplo por años, e importe cada parte.',
    },
    unbalancedQuote:
      'Unas comillas de la fila {{rowNumber}} no cierran su celda y no se pueden separar las filas. Corríjalas o guarde el archivo como XLSX.',
    tooManyRecords:
      'Este formato admite hasta {{limit, number}} asientos y coinciden {{totalCount, number}}. Acote las fechas.',
  },
};
