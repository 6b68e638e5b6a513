import type { Catalog } from '../catalog';

export const pdf: Catalog['pdf'] = {
  created: 'Creado el {{time}}',
  pageNumber: 'Página {{pageNumber, number}} de {{pageCount, number}}',
  continuedRow: 'Viene de la página anterior',
  voidRemark: 'Anulado. Motivo: {{reason}}',
  photoMissing: 'Falta la foto',
  ledger: {
    headings: {
      in: 'Libro de registro de entrada',
      out: 'Libro de registro de salida',
      both: 'Libro de registro de entrada y salida',
    },
    period: 'Periodo',
    records: 'Asientos',
    recordsWithVoided: '{{recordCount, number}} (anulados: {{voidedCount, number}})',
    signatures: { preparedBy: 'Elaborado por', checkedBy: 'Revisado por', date: 'Lugar y fecha' },
    seeBelow: 'Véase abajo',
  },
  record: {
    title: 'Asiento {{registerNo}}',
    directions: { in: 'Documento de entrada', out: 'Documento de salida' },
    details: 'Datos',
    field: 'Campo',
    value: 'Valor',
    statusChanged: 'Último cambio de estado',
    time: 'Fecha y hora',
    event: 'Cambio',
    photoHeading: 'Foto {{photoNumber, number}} de {{photoCount, number}}: {{kind}}',
  },
  labels: { titleForOne: 'Etiqueta {{registerNo}}', titleForMany: 'Etiquetas desde {{registerNo}}' },
  errors: {
    tooManyRecords: 'Un PDF admite hasta {{limit, number}} asientos. Acote las fechas.',
    tooManyPhotos: 'El anexo admite hasta {{limit, number}} fotos. Acote las fechas o desactive el anexo.',
    tooManyLabels: 'Un archivo admite hasta {{limit, number}} etiquetas. Elija menos asientos.',
    tooManyPages: 'Este PDF tendría más de {{limit, number}} páginas. Exporte menos asientos cada vez.',
    tooLarge: 'Este PDF sería demasiado grande para el teléfono. Exporte menos asientos o fotos cada vez.',
    timeout:
      'El teléfono tardó demasiado en crear el PDF y no se guardó nada. Inténtelo de nuevo o exporte menos asientos.',
  },
};
