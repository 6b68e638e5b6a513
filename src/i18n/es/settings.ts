import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  sections: { register: 'Registro', data: 'Datos', app: 'App' },
  on: 'Sí',
  off: 'No',
  defaultHandler: {
    title: 'Responsable',
    label: 'Responsable',
    description: 'Los nuevos asientos de entrada llevan este responsable. Puede cambiarlo en cada uno.',
  },
  officeName: { title: 'Oficina', label: 'Nombre', description: 'Se imprime en la cabecera de sus PDF.' },
  feedback: {
    title: 'Sugerencias',
    textLabel: 'Su sugerencia',
    textPlaceholder: '¿Qué funciona bien y qué falta?',
    textRequired: 'Escriba primero su sugerencia.',
    ratingLabel: 'Valoración (opcional)',
    rating: '{{rating}} de {{maxRating}} estrellas',
    textWithRating: '{{text}}\n\nValoración: {{rating}} de {{maxRating}}',
    send: 'Enviar',
    explanation:
      'Enviar guarda aquí su sugerencia y le deja elegir una app de correo o mensajería. Esta app no envía nada por sí sola.',
    saved: 'Sugerencia guardada en este teléfono',
    shareFailed:
      'Su sugerencia está guardada, pero no se pudo compartir. Inténtelo de nuevo desde la lista de abajo.',
    earlierEntries: 'Sugerencias anteriores',
    shareEntry: 'Compartir la sugerencia del {{time}}',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    localOnly: {
      title: 'Solo en este teléfono',
      description:
        'No hay cuenta ni acceso a la red. Los asientos, las fotos y las exportaciones solo salen del teléfono cuando usted los comparte o los guarda.',
    },
    uninstalling: {
      title: 'Desinstalar lo elimina todo',
      description:
        'Su registro no se incluye en la copia en la nube del teléfono. Si elimina la app, lo elimina también.',
    },
    copies: {
      title: 'Guarde una copia en otro lugar',
      description:
        'Una copia de seguridad lo restaura todo: guarde una con regularidad. Exporte también PDF, que cualquiera puede leer.',
    },
    storage: {
      title: 'Espacio usado',
      records: 'Asientos',
      photos: 'Fotos',
      exports: 'Archivos exportados',
      replacedData: 'Datos sustituidos',
      total: 'Total',
    },
  },
};
