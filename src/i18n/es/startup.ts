import type { Catalog } from '../catalog';

export const startup: Catalog['startup'] = {
  openFailed: {
    title: 'No se pudo abrir el registro',
    description:
      'No se ha eliminado nada. Inténtelo de nuevo. Si sigue fallando, exporte la base de datos para conservarla y restaure una copia de seguridad.',
    exportDatabase: 'Exportar base de datos',
    exportFailed: 'No se pudo exportar la base de datos. Libere espacio e inténtelo de nuevo.',
  },
  crash: {
    title: 'Algo ha fallado',
    description: 'Sus asientos guardados están a salvo. Reintente para volver al Libro.',
  },
  technicalDetails: 'Detalles técnicos: {{details}}',
};
