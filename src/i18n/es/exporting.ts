import type { Catalog } from '../catalog';

export const exporting: Catalog['exporting'] = {
  dateRange: '{{from}} – {{to}}',
  listSeparator: ', ',
  titles: {
    in: 'Entrada, {{period}}',
    out: 'Salida, {{period}}',
    both: 'Entrada y salida, {{period}}',
    allDates: 'todas las fechas',
  },
  bothDirections: 'Ambas',
  presets: {
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
    lastYear: 'Año pasado',
    allDates: 'Todas las fechas',
  },
  dates: 'Fechas',
  firstDate: 'Fecha inicial',
  lastDate: 'Fecha final',
  statuses: 'Estados',
  photoAppendix: 'Anexo de fotos',
  photoAppendixLimit: 'Hasta {{limit, number}} fotos',
  format: 'Formato',
  formats: { pdf: 'PDF', xlsx: 'XLSX', csv: 'CSV' },
  formatDescriptions: {
    pdf: 'Para imprimir, firmar y entregar. Hasta {{limit, number}} asientos.',
    xlsx: 'Hoja de cálculo para Excel y similares. Hasta {{limit, number}} asientos.',
    csv: 'Texto sin formato para otros programas. Hasta {{limit, number}} asientos.',
  },
  create: 'Crear {{format}}',
  summary: {
    recordsAndPhotos: '{{records}} · {{photos}}',
    tooManyRecords:
      'Coinciden {{recordCount, number}} asientos y un archivo de este formato admite hasta {{limit, number}}. Acote las fechas.',
    tooManyOnOneDay:
      'Más de {{limit, number}} asientos tienen la misma fecha. Elija solo entrada o salida, un estado o una categoría, u otro formato.',
    tooManyPhotos:
      'Estos asientos tienen {{photoCount, number}} fotos y el anexo admite hasta {{limit, number}}. Acote las fechas o desactive el anexo.',
    useRange: 'Usar {{range}}',
  },
  history: {
    title: 'Historial',
    emptyTitle: 'Aún no hay exportaciones',
    emptyMessage:
      'Los archivos que cree se guardan aquí, en este teléfono, para abrirlos o compartirlos después.',
    details: '{{format}} · {{records}} · {{size}} · {{date}}',
    rowLabel: '{{title}}, {{details}}',
    shareLabel: 'Compartir {{title}}',
    showOlder: 'Ver archivos anteriores',
    deleteTitle: '¿Eliminar este archivo?',
    deleteMessage: '«{{title}}» se elimina de este teléfono. Sus asientos no cambian.',
    deleted: 'Archivo eliminado',
  },
  open: 'Abrir',
  job: {
    runningTitle: 'Creando el archivo',
    runningMessage: 'Mantenga la app abierta. Un archivo grande puede tardar un minuto.',
    failedTitle: 'No se creó el archivo',
    failed: 'Algo falló y no se guardó nada. Sus asientos no han cambiado. Inténtelo de nuevo.',
    finishedTitle: 'Su archivo está listo',
    finishedMessage: 'Queda en el historial de la pestaña Exportar.',
  },
  errors: {
    noRecords: 'Ningún asiento coincide. Cambie las fechas o los filtros.',
    fileMissing: 'Este archivo ya no está en el teléfono. Elimínelo del historial y créelo de nuevo.',
    noViewer: 'Ninguna app de este teléfono abre archivos {{format}}. Comparta el archivo.',
    openFailed: 'No se pudo abrir el archivo. Inténtelo de nuevo o compártalo.',
    shareFailed: 'No se pudo compartir el archivo. Inténtelo de nuevo.',
  },
};
