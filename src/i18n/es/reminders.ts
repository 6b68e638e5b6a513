import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Avisos de plazos',
  heading: 'Que no se le pase un plazo',
  description:
    'Reciba una notificación a las 8 de la mañana los días en que un documento vence o está vencido.',
  privacy:
    'Un aviso solo muestra cantidades, nunca un asunto ni un nombre. El teléfono lo prepara sin internet.',
  example: 'Ejemplo',
  next: 'Próximo aviso: {{date}}',
  nothingDue_one: 'No vence nada en {{count, number}} día.',
  nothingDue_other: 'No vence nada en los próximos {{count, number}} días.',
  horizon_one:
    'Los avisos se programan con {{count, number}} día de antelación cada vez que abre la app o guarda un cambio.',
  horizon_other:
    'Los avisos se programan con {{count, number}} días de antelación cada vez que abre la app o guarda un cambio.',
  blocked: {
    status: 'Bloqueados',
    title: 'Notificaciones desactivadas',
    message:
      'Permita las notificaciones de esta app en los ajustes del teléfono. Los avisos empiezan cuando vuelva.',
  },
  scheduleFailed: 'No se pudieron programar los avisos, y puede que no reciba ninguno. Inténtelo de nuevo.',
  notification: {
    due_one: '{{count, number}} documento vence hoy',
    due_other: '{{count, number}} documentos vencen hoy',
    overdue_one: '{{count, number}} documento está vencido',
    overdue_other: '{{count, number}} documentos están vencidos',
    openList: 'Toque para ver la lista',
  },
};
