import type { workspace as english } from '../en/workspace';

export const workspace: typeof english = {
  openExplorer: 'Explorador de paquetes',
  find: 'Buscar',
  git: 'Git',
  settings: 'Configuración',
  backToProjects: 'Volver a Proyectos',
  cannotOpenProject: 'No se pudo abrir este proyecto',
  cannotOpenFile: 'No se pudo abrir este archivo',
  noOpenFile: {
    title: 'No hay archivos abiertos',
    message: 'Elige un archivo en el explorador de paquetes o crea ahí una clase nueva.',
    action: 'Ver archivos',
  },
  tabs: {
    label: 'Archivos abiertos',
    unsaved: '{{name}}, cambios sin guardar',
    closeNamed: 'Cerrar {{name}}',
    close: 'Cerrar pestaña',
    closeOthers: 'Cerrar las demás pestañas',
    closeAll: 'Cerrar todas las pestañas',
  },
  panel: {
    problems: 'Problemas',
    run: 'Ejecución',
    find: 'Buscar',
    tests: 'Pruebas',
    expand: 'Expandir panel',
    collapse: 'Contraer panel',
    errorCount_one: '1 error',
    errorCount_other: '{{count}} errores',
    warningCount_one: '1 advertencia',
    warningCount_other: '{{count}} advertencias',
  },
  runningCount_one: '1 en ejecución',
  runningCount_other: '{{count}} en ejecución',
  links: { dependencies: 'Dependencias', processes: 'Procesos', jshell: 'JShell' },
  conflict: {
    title: '{{name}} cambió en el disco',
    message: 'También tienes cambios sin guardar aquí. ¿Qué versión quieres conservar?',
    keepMine: 'Conservar la mía',
    loadDiskVersion: 'Cargar la del disco',
  },
  deleted: {
    closed_one: '{{name}} ya no existe, así que se cerró su pestaña.',
    closed_other: '{{count}} archivos abiertos ya no existen, así que se cerraron sus pestañas.',
    title: 'Se eliminó {{name}}',
    message: 'Tenía cambios sin guardar. Puedes restaurarlo con tu texto.',
    restore: 'Restaurar',
    discard: 'Descartar',
  },
  saveFailed: { title: 'No se guardó {{name}}', discard: 'Descartar cambios' },
  encoding: {
    title: '{{name}} no está en UTF-8, así que es de solo lectura',
    'utf-16': {
      message: 'Se guardó como UTF-16. Conviértelo para editarlo.',
      convert: 'Convertir desde UTF-16',
    },
    'windows-1252': {
      message:
        'Se muestra como Windows-1252. Si los acentos se ven bien, conviértelo para editarlo.',
      convert: 'Convertir desde Windows-1252',
    },
  },
  tooling: {
    title: 'Las herramientas de Java no están activas',
    message: 'Puedes seguir editando y guardando los archivos abiertos.',
  },
  errors: {
    PROJECT_NOT_FOUND: 'Ya no está en tu lista de proyectos.',
    PROJECT_DIRECTORY_MISSING: 'La carpeta de {{name}} se movió o se eliminó fuera de Cortado.',
    UNRESOLVED_CONFLICT: '{{name}} cambió en el disco. Primero elige qué versión conservar.',
  },
};
