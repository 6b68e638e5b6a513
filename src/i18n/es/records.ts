import type { Catalog } from '../catalog';

export const records: Catalog['records'] = {
  errors: {
    titleRequired: 'Escriba el asunto.',
    organizationRequired: { in: 'Escriba el remitente.', out: 'Escriba el destinatario.' },
    categoryRequired: 'Elija una categoría.',
    invalidDate: 'Elija una fecha válida.',
    deadlineBeforeReceived: 'El plazo no puede ser anterior a la recepción. Elija una fecha posterior.',
    voidReasonRequired: 'Escriba el motivo de la anulación.',
    notFound: 'Este asiento ya no está en el registro. Busque su número en el control de números.',
    voided: '{{registerNo}} está anulado. Rehabilítelo para modificarlo.',
    tooFarBack: 'El estado retrocede de uno en uno. Elija primero el anterior al actual.',
    sameDirectionLink: 'Un vínculo une un asiento de entrada y otro de salida. Elija uno de cada.',
  },
  useSuggestion: 'Usar {{value}}',
  skipCauses: {
    voided: 'Está anulado y no se puede modificar.',
    tooFarBack: 'Su estado solo retrocede de uno en uno.',
  },
};
