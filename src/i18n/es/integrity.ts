import type { Catalog } from '../catalog';

export const integrity: Catalog['integrity'] = {
  title: 'Comprobar datos',
  intro: {
    title: 'Compruebe su registro',
    description: 'La app repara lo que es seguro reparar y le informa del resto. Ningún asiento cambia.',
  },
  checks: {
    title: 'Qué se comprueba',
    database: { title: 'Base de datos', description: 'El archivo está íntegro y se puede leer.' },
    numbers: { title: 'Control de números', description: 'Contiene el número de cada asiento.' },
    search: {
      title: 'Búsqueda',
      description: 'Todos los asientos, nombres y ubicaciones se pueden encontrar.',
    },
    files: { title: 'Fotos y archivos', description: 'No falta ni sobra ninguno.' },
  },
  start: 'Comprobar ahora',
  checkAgain: 'Comprobar de nuevo',
  running: 'Comprobando su registro',
  failed: 'La comprobación no pudo terminar. Sus asientos no han cambiado. Inténtelo de nuevo.',
  results: {
    clean: { title: 'No hay problemas', description: 'Sus asientos, números y fotos están en orden.' },
    repaired: { title: 'Todo reparado', description: 'No tiene que hacer nada.' },
    unresolved: { title: 'Hay problemas', description: 'Abajo se indica qué hacer con cada uno.' },
  },
  unresolved: 'Requiere su atención',
  repaired: 'Reparado',
  unlistedRecords_one: 'Y {{count, number}} asiento más',
  unlistedRecords_other: 'Y {{count, number}} asientos más',
  problems: {
    damagedDatabase: {
      title: 'La base de datos está dañada',
      description:
        'No se comprobó ni se cambió nada más. Restaure su última copia; los datos actuales se conservan.',
    },
    brokenReference: {
      title_one: '{{count, number}} elemento pertenece a un asiento o categoría que falta',
      title_other: '{{count, number}} elementos pertenecen a un asiento o categoría que falta',
      description: 'Puede que se hayan perdido datos. Compare el registro con su última copia.',
    },
    conflictingNumber: {
      title_one: '{{count, number}} número no coincide con el control de números',
      title_other: '{{count, number}} números no coinciden con el control de números',
      description:
        'El control muestra otro uso del número. Revise el documento y renumere el asiento si es erróneo.',
    },
    missingPhoto: {
      title_one: 'Falta {{count, number}} foto',
      title_other: 'Faltan {{count, number}} fotos',
      description: 'Fotografíe de nuevo el documento o restaure una copia que tenga la foto.',
    },
    unreadablePhoto: {
      title_one: '{{count, number}} foto no se puede abrir',
      title_other: '{{count, number}} fotos no se pueden abrir',
      description: 'Fotografíe de nuevo el documento o restaure una copia que tenga la foto.',
    },
    damagedIndex: {
      title: 'Un índice de la base de datos estaba dañado',
      description: 'Se reconstruyó a partir de sus asientos.',
    },
    unloggedNumber: {
      title_one: 'Faltaba {{count, number}} número en el control de números',
      title_other: 'Faltaban {{count, number}} números en el control de números',
      description: 'Se completó el control, para que ningún número se asigne dos veces.',
    },
    staleSearchText: {
      title_one: 'La búsqueda estaba desactualizada para {{count, number}} asiento',
      title_other: 'La búsqueda estaba desactualizada para {{count, number}} asientos',
      description: 'Ya está al día.',
    },
    staleSuggestion: {
      title_one: 'Las listas estaban desactualizadas para {{count, number}} nombre o ubicación',
      title_other: 'Las listas estaban desactualizadas para {{count, number}} nombres o ubicaciones',
      description: 'Se reconstruyeron a partir de sus asientos.',
    },
    missingThumbnail: {
      title_one: '{{count, number}} foto no tenía miniatura',
      title_other: '{{count, number}} fotos no tenían miniatura',
      description: 'Se creó de nuevo a partir de la foto completa.',
    },
    missingExport: {
      title_one: 'Faltaba {{count, number}} archivo exportado',
      title_other: 'Faltaban {{count, number}} archivos exportados',
      description: 'Se actualizó el historial de exportaciones. Puede volver a exportar.',
    },
    unreferencedFile: {
      title_one: '{{count, number}} archivo no pertenecía a ningún asiento',
      title_other: '{{count, number}} archivos no pertenecían a ningún asiento',
      description: 'Se liberó el espacio ocupado.',
    },
  },
};
