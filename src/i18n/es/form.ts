import type { Catalog } from '../catalog';

export const form: Catalog['form'] = {
  titles: {
    create: { in: 'Nueva entrada', out: 'Nueva salida' },
    edit: { in: 'Editar entrada', out: 'Editar salida' },
    reply: { in: 'Respuesta', out: 'Respuesta' },
  },
  sections: {
    dates: { in: 'Fechas', out: 'Fecha' },
    handling: 'Tramitación',
  },
  placeholders: {
    title: 'De qué trata el documento',
    organization: { in: 'Quién lo envía', out: 'A quién va dirigido' },
  },
  number: {
    assignedOnSave: 'Se asigna al guardar',
    replaces: 'Sustituye a {{registerNo}}, que no se vuelve a usar.',
    keptAfterChange: 'El número se mantiene, salvo que renumere.',
    override: 'Cambiar número',
    overrideTitle: '¿Escribir el número a mano?',
    overrideMessage:
      'Un número escrito a mano puede dejar un hueco en la serie, y no se admite uno ya usado. Úselo para un documento que ya lleva su número.',
    useAutomatic: 'Usar número automático',
    renumber: 'Renumerar',
    keepCurrent: 'Mantener el número',
  },
  deadlineShortcuts: {
    oneWeek: '7 días',
    twoWeeks: '14 días',
    thirtyDays: '30 días',
    spokenLabel: 'Plazo de {{period}}',
    none: 'Sin plazo',
  },
  duplicate: {
    title: 'Ya registrado',
    message: '«{{title}}» tiene el mismo remitente y número de origen. Se recibió el {{date}}.',
    open: 'Abrir {{registerNo}}',
  },
  saveAndAddAnother: 'Guardar y añadir otro',
  saved: { heading: 'Guardado: {{title}}', announcement: 'Guardado como {{registerNo}}' },
  reply: {
    recordTitle: 'Re: {{title}}',
    notice: 'Respuesta a {{registerNo}}',
    completeTitle: '¿Finalizar {{registerNo}}?',
    completeMessage: 'Su respuesta se guardó como {{replyNo}} y está vinculada a «{{title}}».',
    keepOpen: 'Dejar abierto',
    completeFailedTitle: 'La respuesta está guardada, pero el asiento de entrada sigue abierto',
  },
  draftRestored: 'La app se cerró antes de guardar. Esto es lo que había escrito.',
  otherFormOpen: {
    title: 'Hay otro formulario abierto',
    description: 'Guárdelo o cancélelo primero, para no perder lo que escribió en él.',
    action: 'Volver a ese formulario',
  },
};
