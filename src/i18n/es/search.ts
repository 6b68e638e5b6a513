import type { Catalog } from '../catalog';

export const search: Catalog['search'] = {
  fieldLabel: 'Buscar asientos',
  placeholder: 'Asunto, número o nombre',
  clear: 'Borrar la búsqueda',
  scope: 'Buscar en',
  includeExtended: 'Observaciones y ubicación',
  recent: 'Asientos recientes',
  matches: 'Resultados',
  matchCount_one: '{{count, number}} resultado',
  matchCount_other: '{{count, number}} resultados',
  labelRecord: 'Asiento de esta etiqueta',
  formerNumber: 'Número anterior',
  matchedField: '{{field}}: ',
  noMatches: {
    title: 'Sin resultados',
    description: 'Revise la ortografía o pruebe con menos palabras.',
    searchAll: 'Buscar en todo el registro',
    searchExtended: 'Ampliar la búsqueda',
  },
  noRecords: {
    title: 'Aún no hay nada que buscar',
    description: 'Cuando registre documentos, búsquelos aquí por asunto, número, entidad o responsable.',
  },
  unknownLabel: {
    title: 'Esta etiqueta no tiene asiento',
    description: 'Su asiento se eliminó o es de otro registro. Busque el número impreso en ella.',
  },
};
