import type { projects as english } from '../en/projects';

export const projects: typeof english = {
  title: 'Proyectos',
  newProject: 'Nuevo proyecto',
  cloneFromGit: 'Clonar de Git',
  openJShell: 'Abrir JShell',
  processes: 'Procesos',
  processesRunning: 'Procesos, {{count}} en ejecución',
  running: 'en ejecución',
  empty: {
    title: 'Aún no hay proyectos',
    message: 'Escribe y ejecuta Java en tu teléfono, incluso sin conexión.',
  },
  setup: { title: 'Preparando Java', percent: '{{percent}}%', failed: 'No se pudo preparar Java' },
  buildTypes: { plain: 'Simple', maven: 'Maven', gradle: 'Gradle' },
  opened: {
    justNow: 'Abierto hace un momento',
    minutes_one: 'Abierto hace 1 minuto',
    minutes_other: 'Abierto hace {{count}} minutos',
    hours_one: 'Abierto hace 1 hora',
    hours_other: 'Abierto hace {{count}} horas',
    days_one: 'Abierto ayer',
    days_other: 'Abierto hace {{count}} días',
    date: 'Abierto el {{date}}',
  },
  form: {
    name: 'Nombre',
    buildType: 'Tipo de proyecto',
    basePackage: 'Paquete base',
    basePackageExample: 'com.ejemplo',
    mainClass: 'Clase principal',
    unnamedProject: 'mi-proyecto',
  },
  renameTitle: 'Renombrar proyecto',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteMessage:
    'Se detendrán sus programas en ejecución y se eliminarán todos sus archivos de este teléfono. No se puede deshacer.',
  errors: {
    PROJECT_HAS_RUNNING_PROCESS: 'Detén los programas de este proyecto antes de renombrarlo.',
  },
};
