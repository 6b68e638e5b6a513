import type { Catalog } from '../catalog';

export const history: Catalog['history'] = {
  title: 'Historial',
  showAll: 'Historial completo',
  entryCount_one: '{{count, number}} cambio',
  entryCount_other: '{{count, number}} cambios',
  explanation:
    'Todos los cambios de este asiento, del más reciente al más antiguo. El historial no se puede editar.',
  events: {
    created: 'Registrado',
    imported: 'Importado de una hoja de cálculo',
    photo_added: 'Foto {{position, number}} añadida',
    photo_removed: 'Foto {{position, number}} eliminada',
    voided: 'Anulado',
    reinstated: 'Rehabilitado',
    linked: 'Asiento vinculado',
    unlinked: 'Asiento desvinculado',
  },
  fields: {
    photoKind: 'Tipo de la foto {{position, number}}',
    photoCaption: 'Pie de la foto {{position, number}}',
  },
  changeSentence: '{{label}}: cambió de «{{oldText}}» a «{{newText}}»',
  eventSentence: '{{title}}: {{note}}',
  entryLabel: '{{sentence}}, {{time}}',
};
