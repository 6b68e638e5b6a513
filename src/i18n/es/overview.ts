import type { Catalog } from '../catalog';

export const overview: Catalog['overview'] = {
  title: 'Resumen',
  dueSoon: 'Vencen en {{dayCount, number}} días',
  open: 'Abiertos',
  openList: 'Entradas abiertas',
  figure: '{{name}}: {{count, number}}',
  byHandler: 'Abiertos por responsable',
  openCount_one: '{{count, number}} abierto',
  openCount_other: '{{count, number}} abiertos',
  overdueCount_one: '{{count, number}} vencido',
  overdueCount_other: '{{count, number}} vencidos',
  showMoreHandlers: 'Ver más responsables',
  nothingOpen: 'Ningún asiento de entrada está pendiente ni en trámite.',
  month: '{{month}}: {{incomingCount, number}} de entrada, {{outgoingCount, number}} de salida',
  perMonth: 'Documentos por mes',
};
