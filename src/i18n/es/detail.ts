import type { Catalog } from '../catalog';

export const detail: Catalog['detail'] = {
  moreActions: 'Más acciones',
  party: { in: 'De {{organization}}', out: 'Para {{organization}}' },
  fieldLabel: '{{label}}, {{value}}',
  deadline: {
    late_one: '{{date}} · {{count, number}} día de retraso',
    late_other: '{{date}} · {{count, number}} días de retraso',
    today: '{{date}} · Vence hoy',
    upcoming_one: '{{date}} · En {{count, number}} día',
    upcoming_other: '{{date}} · En {{count, number}} días',
  },
  reply: 'Responder',
  exportPdf: 'Exportar PDF',
  exportPdfDescription: 'Este asiento con sus fotos e historial',
  printLabel: 'Imprimir etiqueta',
  printLabelDescription: 'Su número y un código QR que lo abre',
  status: {
    next: { in_progress: 'Tramitar', completed: 'Finalizar', archived: 'Archivar' },
    changed: 'Estado cambiado a {{status}}',
    oneStepBack: 'El estado retrocede de uno en uno',
    refusedTitle: 'Solo un paso atrás cada vez',
    backTitle: '¿Volver a «{{status}}»?',
    backMessage: 'El estado actual es «{{status}}». El cambio queda en el historial del asiento.',
    backConfirm: 'Retroceder',
  },
  archivePrompt: {
    title: '¿Dónde está archivado?',
    description: 'Indique la sala, el estante o la caja, para que cualquiera encuentre el original.',
    placeholder: 'Por ejemplo: estante B, caja 14',
    required: 'Escriba una ubicación.',
  },
  void: {
    action: 'Anular',
    actionDescription: 'Queda tachado y se puede consultar',
    title: '¿Anular este asiento?',
    description:
      '{{registerNo}} sigue en el registro, tachado y sin poder editarse. Puede rehabilitarlo más tarde.',
    placeholder: 'Por ejemplo: asiento duplicado',
    confirm: 'Anular asiento',
    done: 'Asiento anulado',
    noticeTitle: 'Este asiento está anulado y no se puede editar',
    noticeReason: 'Motivo: {{reason}}',
  },
  reinstate: {
    action: 'Rehabilitar',
    title: '¿Rehabilitar este asiento?',
    message: '{{registerNo}} vuelve a ser válido y editable. Su historial conserva ambos pasos.',
    done: 'Asiento rehabilitado',
  },
  delete: {
    actionDescription: 'Se elimina con sus fotos e historial',
    title: '¿Eliminar {{registerNo}}?',
    message:
      'El asiento, sus fotos y su historial se eliminan para siempre. Su número no se vuelve a usar. Para conservarlo de cara a una auditoría, anúlelo.',
    voidedMessage:
      'El asiento, sus fotos y su historial se eliminan para siempre. Su número no se vuelve a usar.',
    voidInstead: 'Anular en su lugar',
    done: '{{registerNo}} eliminado',
  },
  links: {
    title: { in: 'Respuestas', out: 'En respuesta a' },
    add: { in: 'Vincular una salida', out: 'Vincular una entrada' },
    screenTitle: 'Vincular asiento',
    instruction: {
      in: 'Elija el asiento de salida que responde a «{{title}}».',
      out: 'Elija el asiento de entrada al que responde «{{title}}».',
    },
    emptyTitle: 'Aún no hay nada que vincular',
    emptyDescription: 'Registre primero el otro documento y vincúlelo aquí.',
    linked: 'Vinculado a {{registerNo}}',
    rowLabel: '{{registerNo}}, {{title}}, {{date}}',
    voidedRowLabel: '{{registerNo}}, {{title}}, {{date}}, anulado',
    unlink: 'Desvincular',
    unlinkNamed: 'Desvincular {{registerNo}}',
    unlinkTitle: '¿Desvincular {{registerNo}}?',
    unlinkMessage: 'Ambos asientos siguen en el registro. Solo se quita el vínculo entre ellos.',
  },
  unknown: {
    absent: {
      title: 'Asiento no encontrado',
      description:
        'Ese asiento no está en este teléfono. Puede ser de otro registro o posterior a la copia restaurada. Pruebe a buscar su número.',
    },
    deleted: {
      title: 'Este asiento se eliminó',
      description: '{{registerNo}} ya no está en el registro. Su número sigue en el control de números.',
    },
    lost: {
      title: 'Este asiento se perdió al restaurar',
      description: '{{registerNo}} no está en la copia restaurada. Su número sigue en el control de números.',
    },
  },
};
