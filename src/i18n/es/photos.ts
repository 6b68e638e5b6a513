import type { Catalog } from '../catalog';

export const photos: Catalog['photos'] = {
  kinds: { cover: 'Portada', receipt: 'Acuse', archive_proof: 'Justificante', other: 'Otra' },
  heading: 'Fotos',
  headingWithCount: 'Fotos · {{photoCount, number}} de {{limit, number}}',
  add: 'Añadir foto',
  label: 'Foto {{position, number}} de {{total, number}}, {{kind}}',
  labelWithCaption: 'Foto {{position, number}} de {{total, number}}, {{kind}}, {{caption}}',
  saving: 'Guardando {{position, number}}\u00a0de\u00a0{{total, number}}',
  added_one: 'Foto añadida',
  added_other: '{{count, number}} fotos añadidas',
  sources: { camera: 'Cámara', library: 'Galería' },
  denied: {
    camera: {
      title: 'Sin acceso a la cámara',
      message:
        'Permita la cámara en los ajustes del teléfono para fotografiar este documento. Las fotos se quedan en el teléfono.',
      alternative: 'Elegir de la galería',
    },
    library: {
      title: 'Sin acceso a las fotos',
      message:
        'Permita las fotos en los ajustes del teléfono para añadir una de la galería. Las fotos se quedan en el teléfono.',
      alternative: 'Usar la cámara',
    },
  },
  missing: {
    short: 'Falta',
    title: 'Falta el archivo de esta foto',
    message:
      'Ya no está en este teléfono. Restaure una copia que la contenga, o elimínela y vuelva a tomarla.',
  },
  viewer: {
    position: '{{position, number}} de {{total, number}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    captionTitle: 'Describa esta foto',
    caption: 'Pie de foto',
    addCaption: 'Añadir pie de foto',
    editCaption: 'Editar pie de foto: {{caption}}',
    captionPlaceholder: 'Qué muestra esta foto',
    delete: 'Eliminar foto',
    deleteTitle: '¿Eliminar esta foto?',
    deleteMessage: 'Se elimina de este teléfono para siempre.',
    deleted: 'Foto eliminada',
  },
  errors: {
    saveFailedTitle: 'No se pudo guardar la foto',
    saveFailed: 'El asiento no ha cambiado. Inténtelo de nuevo.',
    storageFull:
      'Queda poco espacio en el teléfono. El asiento no ha cambiado. Libere espacio e inténtelo de nuevo.',
    unreadable_one: 'No se pudo leer la foto. El asiento no ha cambiado. Pruebe con otra.',
    unreadable_other:
      'No se pudo leer la foto {{position, number}} de {{count, number}}, así que no se añadió ninguna. Elíjalas de nuevo sin ella.',
    limitReached: 'Un asiento admite hasta {{limit, number}} fotos. Elimine una para añadir otra.',
    tooMany_one: 'En este asiento solo cabe 1 foto más, así que no se añadió ninguna. Elija solo una.',
    tooMany_other:
      'En este asiento solo caben {{count, number}} fotos más, así que no se añadió ninguna. Elija menos.',
    notFound: 'Esta foto se ha eliminado. Vuelva al asiento para ver las demás.',
  },
};
