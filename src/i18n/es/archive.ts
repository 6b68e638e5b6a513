import type { Catalog } from '../catalog';

export const archive: Catalog['archive'] = {
  title: 'Ubicaciones',
  browse: 'Explorar por ubicación',
  emptyTitle: 'Aún no hay ubicaciones',
  emptyDescription: 'Mantenga pulsado un asiento en el Libro, elija los demás de su caja y toque Ubicar.',
  boxList: {
    action: 'Crear inventario en PDF',
    title: 'Inventario, {{location}}',
    organization: 'Remitente o destinatario',
    empty: 'Esta ubicación no tiene asientos. Elija otra.',
    tooMany:
      'Esta ubicación tiene {{recordCount, number}} asientos y un PDF admite hasta {{limit, number}}. Exporte una hoja de cálculo y fíltrela por ubicación.',
  },
};
