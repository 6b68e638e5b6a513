import type { Catalog } from '../catalog';

export const backup: Catalog['backup'] = {
  title: 'Copia de seguridad',
  status: {
    action: 'Crear copia',
    never: 'Aún no hay copia',
    due: 'Copia pendiente',
    current: 'Copia al día',
    behind: 'Cambios sin copia',
    nothingYet: 'Aún no hay nada que copiar',
    unknown: 'No se pudo consultar la última copia. Cree una por seguridad.',
    onlyOnPhone_one: '{{count, number}} cambio está solo en este teléfono',
    onlyOnPhone_other: '{{count, number}} cambios están solo en este teléfono',
    noChangesSince: 'Sin cambios desde el {{date}}',
    changesSince_one: '{{count, number}} cambio desde el {{date}}',
    changesSince_other: '{{count, number}} cambios desde el {{date}}',
    age: 'Hace {{days}} y {{changes}}',
    days_one: '{{count, number}} día',
    days_other: '{{count, number}} días',
    changes_one: '{{count, number}} cambio',
    changes_other: '{{count, number}} cambios',
  },
  reminder: { title: 'Haga una copia', dismiss: 'Cerrar el aviso de copia de seguridad' },
  create: {
    section: 'Copia',
    description:
      'Un solo archivo contiene sus asientos, fotos, categorías, ajustes y control de números. No incluye los PDF ni las hojas de cálculo exportados.',
    action: 'Crear copia de seguridad',
    running: 'Creando su copia',
    failedTitle: 'No se creó la copia',
    failed: 'No se pudo escribir la copia. Su registro no ha cambiado. Inténtelo de nuevo.',
  },
  save: {
    title: 'Ahora guarde su copia',
    description: 'Guárdela fuera de este teléfono, por ejemplo en un equipo o una memoria USB.',
    contents: '{{records}} · {{photos}} · {{size}}',
    notEncrypted: 'El archivo no está cifrado. Quien lo tenga puede leer sus asientos y fotos.',
    missingPhotos_one:
      'Falta {{count, number}} foto en este teléfono, así que no está en la copia. «Comprobar datos» muestra cuál.',
    missingPhotos_other:
      'Faltan {{count, number}} fotos en este teléfono, así que no están en la copia. «Comprobar datos» muestra cuáles.',
    toLocation: 'Guardar en una carpeta',
    running: 'Guardando y comprobando la copia',
    failedTitle: 'La copia aún no está guardada',
    failed: 'No se pudo guardar ahí el archivo. Inténtelo de nuevo o elija otra carpeta.',
    saved: 'Su copia está guardada.',
    confirmShared: {
      title: '¿Se guardó el archivo?',
      message: 'La app no sabe qué ocurrió después de compartirlo. Confirme solo si el archivo llegó.',
      confirm: 'Sí, está guardado',
      cancel: 'Todavía no',
    },
    leave: {
      title: '¿Salir sin guardar?',
      message: 'La copia solo está en este teléfono hasta que la guarde o la comparta.',
      confirm: 'Salir',
      cancel: 'Seguir aquí',
    },
  },
  restore: {
    title: 'Restaurar',
    action: 'Restaurar una copia',
    rowDescription: 'Sustituye el registro por una copia',
    introDescription:
      'Elija una copia de este teléfono o de otro. Primero se comprueba, y nada cambia hasta que usted confirme.',
    chooseFile: 'Elegir copia',
    chooseAnotherFile: 'Elegir otro archivo',
    sources: {
      backup: { name: 'Copia', checking: 'Comprobando la copia', question: '¿Restaurar esta copia?' },
      replacedData: {
        name: 'Datos sustituidos',
        checking: 'Comprobando los datos sustituidos',
        question: '¿Volver a estos datos?',
      },
    },
    committing: 'Restaurando',
    failedTitle: 'No se restauró nada',
    failed: 'No se pudieron restaurar los datos y su registro no ha cambiado. Inténtelo de nuevo.',
    verified: 'La comprobación es correcta. Restaurar sustituye todo el registro de este teléfono.',
    confirm: 'Sustituir y restaurar',
    comparison: {
      current: 'Teléfono',
      now: 'Ahora',
      unknown: 'Sin datos',
      row: '{{label}}. {{sourceName}}: {{sourceValue}}. Este teléfono: {{currentValue}}.',
    },
    fewerRecords_one: 'Este teléfono tiene {{count, number}} asiento más que los datos que va a restaurar.',
    fewerRecords_other:
      'Este teléfono tiene {{count, number}} asientos más que los datos que va a restaurar.',
    currentUnreadable:
      'No se puede leer el registro de este teléfono, así que quizá se desconozcan algunos números que asignó. Después puede subir los próximos números.',
    kept: {
      title: 'Los datos actuales se conservan',
      description: 'Quedan en este teléfono hasta que los elimine.',
    },
    numbers: {
      title: 'Ningún número se reutiliza',
      description: 'Los números que asignó este teléfono siguen ocupados.',
    },
  },
  replaced: {
    section: 'Datos sustituidos al restaurar',
    footer: 'Se conservan en este teléfono hasta que los elimine. No se incluyen en sus copias.',
    title: 'Datos del {{date}}',
    unreadable: 'No se pueden leer · {{size}}',
    undo: 'Deshacer restauración',
    confirmDiscard: {
      title: '¿Eliminar los datos sustituidos?',
      message: 'Los datos del {{date}} y sus fotos se eliminan para siempre. El registro actual no cambia.',
    },
    discardFailed: 'No se pudieron eliminar por completo los datos sustituidos. Inténtelo de nuevo.',
  },
  numbers: {
    title: 'Registro restaurado',
    description:
      'Compare los próximos números con sus últimos documentos. Si se asignó uno más alto después de guardar estos datos, suba el próximo número por encima de él.',
    confirm: 'Confirmar números',
  },
  errors: {
    foreign:
      'Este archivo no es una copia de esta app. Elija uno con un nombre como register-backup-2026-03-18.sqlar.',
    truncated: 'Esta copia está incompleta: le falta el final. Cópiela o descárguela de nuevo.',
    altered: 'Esta copia se modificó o se dañó después de crearse. Elija otra.',
    newer: 'Esta copia se creó con una versión más reciente de la app. Actualícela e inténtelo de nuevo.',
    unsafeEntry:
      'Esta copia menciona un archivo fuera de su carpeta de fotos y no es seguro restaurarla. Elija otra.',
    notVerified: 'La nueva copia no se leyó correctamente y se eliminó. Inténtelo de nuevo.',
    copyNotVerified: 'El archivo guardado no coincide con la copia. Elimínelo y guarde en otra carpeta.',
    registerDamaged:
      'El registro de este teléfono está dañado y su copia no se podría restaurar. Use «Comprobar datos».',
    replacedDataDamaged:
      'Los datos sustituidos están dañados y no se pueden restaurar. Restaure una copia de seguridad.',
    noSpaceForBackup:
      'La copia necesita {{required}} libres y el teléfono tiene {{available}}. Libere espacio e inténtelo de nuevo.',
    noSpaceForCheck:
      'Comprobar la copia guardada necesita {{required}} libres y el teléfono tiene {{available}}. Libere espacio o use Compartir.',
    noSpaceForRestore:
      'Restaurar necesita {{required}} libres y el teléfono tiene {{available}}. Libere espacio e inténtelo de nuevo.',
    noDatabaseFile:
      'No hay ninguna base de datos que exportar en este teléfono. Restaure una copia de seguridad.',
  },
};
