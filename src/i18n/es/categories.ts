import type { Catalog } from '../catalog';

export const categories: Catalog['categories'] = {
  defaultName: 'General',
  label: '{{code}} · {{name}}',
  inactiveLabel: '{{code}} · {{name}}, desactivada',
  title: 'Categorías',
  all: 'Todas las categorías',
  active: 'En uso',
  activeHint:
    'El código de una categoría forma parte de sus números, por lo que no se puede cambiar después.',
  inactive: 'Desactivadas',
  inactiveHint: 'Se conservan en sus asientos y no se ofrecen para los nuevos.',
  add: 'Añadir categoría',
  newTitle: 'Nueva categoría',
  editTitle: 'Categoría {{code}}',
  code: 'Código',
  codePlaceholder: 'Por ejemplo: ADM',
  name: 'Nombre',
  namePlaceholder: 'Por ejemplo: Administración',
  switchHint: 'Se ofrece para asientos nuevos. Los existentes la conservan en todo caso.',
  added: '{{code}} añadida',
  saved: '{{code}} guardada',
  errors: {
    codeTaken: '{{code}} ya es el código de «{{name}}». Elija otro.',
    invalidCode: 'Use de 1 a {{limit, number}} letras (A–Z) o dígitos.',
    lastActive: 'No se puede desactivar la última categoría en uso. Añada o reactive otra primero.',
    nameRequired: 'Escriba un nombre.',
    notFound: 'Esa categoría ya no existe. Elija otra.',
  },
};
