import type { Catalog } from '../catalog';

export const ledger: Catalog['ledger'] = {
  addRecord: { in: 'Nuevo asiento de entrada', out: 'Nuevo asiento de salida' },
  empty: {
    title: { in: 'Aún no hay documentos de entrada', out: 'Aún no hay documentos de salida' },
    description: {
      in: 'Registre un documento y recibirá el próximo número. Todo se queda en este teléfono.',
      out: 'Registre un documento antes de enviarlo y recibirá el próximo número de salida.',
    },
  },
  filters: {
    overdueCount: 'Vencidos {{count, number}}',
    spokenValue: '{{name}}: {{value}}',
    statusCount_one: '{{count, number}} estado',
    statusCount_other: '{{count, number}} estados',
    allStatuses: 'Todos los estados',
    allHandlers: 'Todos los responsables',
    noHandler: 'Sin responsable',
    emptyTitle: 'Ningún asiento cumple estos filtros',
    emptyDescription: 'Cambie un filtro, o quítelos para ver todos los asientos.',
    clear: 'Quitar filtros',
  },
  row: {
    organization: { in: 'de {{organization}}', out: 'para {{organization}}' },
    due: 'Plazo: {{date}}',
    select: 'Seleccionar',
  },
  list: {
    emptyTitle: 'Aquí no hay asientos',
    emptyDescription: 'Por ahora, ningún asiento corresponde a esta lista.',
  },
  due: {
    title: 'Para hoy o vencidos',
    emptyTitle: 'No vence nada',
    emptyDescription: 'Ningún asiento abierto vence hoy ni está vencido.',
  },
  selection: {
    count_one: '{{count, number}} elegido',
    count_other: '{{count, number}} elegidos',
    cancel: 'Cancelar la selección',
    selectAll: 'Elegir todos',
    selectMonth: 'Elegir mes',
    selectNamedMonth: 'Elegir {{month}}',
    setStatus: 'Fijar estado',
    setLocation: 'Ubicar',
    printLabels: 'Etiquetas',
    tooMany:
      'Puede elegir hasta {{limit, number}} asientos a la vez. Elija un mes o acote la lista con un filtro.',
    moveBackTitle_one: '¿Retroceder {{count, number}} asiento?',
    moveBackTitle_other: '¿Retroceder {{count, number}} asientos?',
    moveBackMessage: 'El estado retrocede un paso, a «{{status}}».',
    replaceTitle_one: '¿Sustituir la ubicación de {{count, number}} asiento?',
    replaceTitle_other: '¿Sustituir la ubicación de {{count, number}} asientos?',
    replaceMessage:
      'La nueva ubicación es «{{location}}». La anterior queda en el historial de cada asiento.',
    replace: 'Sustituir',
    updated_one: '{{count, number}} asiento actualizado',
    updated_other: '{{count, number}} asientos actualizados',
    unchanged: 'Ningún asiento ha cambiado',
    skippedTitle_one: '{{count, number}} asiento omitido',
    skippedTitle_other: '{{count, number}} asientos omitidos',
  },
};
