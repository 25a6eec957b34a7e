import type { build as english } from '../en/build';

export const build: typeof english = {
  loadFailed: 'No se pudieron leer los archivos de compilación',
  root: {
    title: 'Elige qué carpeta compilar',
    message: 'Cortado compila una carpeta a la vez. Puedes cambiarla después.',
    maven: 'Proyecto de Maven',
    gradle: 'Proyecto de Gradle',
    plain: 'Java simple, sin archivos de compilación',
    wholeProject: 'Todo el proyecto',
    change: 'Carpeta de compilación',
  },
  notices: {
    missing_one: 'Falta descargar {{count}} biblioteca.',
    missing_other: 'Falta descargar {{count}} bibliotecas.',
    languageLevel: 'Este proyecto requiere Java {{declaredLevel}}.',
    languageLevelTooHigh:
      'Este proyecto requiere Java {{declaredLevel}}. Cortado admite hasta Java {{level}}.',
    useLanguageLevel: 'Usar Java {{level}}',
    processors: 'Este proyecto genera código con procesadores de anotaciones.',
    reviewProcessors: 'Revisar',
  },
  processors: {
    title: '¿Permitir los procesadores de anotaciones?',
    message:
      'Se ejecutan mientras editas y compilas, y tienen acceso a todos tus proyectos. Permítelos solo si confías en este proyecto.',
    allow: 'Permitir',
  },
  goals: {
    title: 'Objetivos de Maven',
    clean: 'Eliminar la carpeta target',
    test: 'Compilar y ejecutar las pruebas',
    package: 'Probar y generar el jar',
    custom: 'Otros objetivos…',
    label: 'Objetivos y opciones',
    hint: 'Los plugins se descargan la primera vez y ejecutan el código de este proyecto.',
    run: 'Ejecutar',
  },
  errors: {
    BUILD_FILE_INVALID: 'Primero corrige {{path}}. Tiene un error en la línea {{line}}.',
    MISSING_ARTIFACTS: 'Faltan bibliotecas: {{coordinates}}. Toca Resolver para descargarlas.',
    MISSING_ARTIFACT: 'Falta la biblioteca {{detail}}',
    INVALID_BUILD_FILE: 'Archivo de compilación no válido: {{detail}}',
    MISSING_BUILD_FILE: '{{detail}} no existe.',
    MISSING_VERSION: '{{detail}} necesita una versión.',
    MODULE_CYCLE: 'Hay una dependencia circular entre módulos: {{detail}}',
    OUTSIDE_PROJECT: '{{detail}} está fuera de la carpeta del proyecto.',
    UNBALANCED_DELIMITER: 'Delimitador sin pareja: {{detail}}',
    UNKNOWN_MODULE: 'La configuración de Gradle no incluye el proyecto {{detail}}.',
    UNSUPPORTED_DECLARATION: 'Se ignora porque no es compatible: {{detail}}',
    UNSUPPORTED_PLUGIN: 'Plugin de Gradle no compatible: {{detail}}',
    UNSUPPORTED_TASK: 'Tarea de Gradle no compatible: {{detail}}',
    MAVEN_SETTINGS_INVALID: 'El archivo settings.xml de Maven no es válido: {{reason}}',
    GOALS_REQUIRED: 'Ingresa un objetivo, como verify.',
  },
};
