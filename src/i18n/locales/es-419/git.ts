import type { git as english } from '../en/git';

export const git: typeof english = {
  title: 'Git',
  moreActions: 'Más acciones de Git',
  loadFailed: 'No se pudo leer el repositorio',
  offlineHint: 'Conéctate a internet y vuelve a intentarlo.',
  clone: {
    title: 'Clonar repositorio',
    url: 'URL del repositorio',
    urlExample: 'https://github.com/equipo/proyecto',
    branch: 'Rama',
    defaultBranch: 'Rama predeterminada',
    tokenHint: 'Solo hace falta si el repositorio es privado.',
    projectName: 'Nombre del proyecto',
    sshTitle: 'Cortado se conecta por HTTPS, no por SSH',
    useHttps: 'Usar esta URL',
    submit: 'Clonar',
  },
  progress: {
    count: '{{completed, number}} / {{total, number}}',
    connecting: 'Conectando…',
    receivingObjects: 'Recibiendo objetos',
    resolvingDeltas: 'Resolviendo deltas',
    checkingOutFiles: 'Creando archivos',
    sendingObjects: 'Enviando objetos',
    updatingFiles: 'Actualizando archivos…',
    extractingFiles: 'Extrayendo archivos',
  },
  init: {
    title: 'No es un repositorio de Git',
    message: 'Crea uno para llevar el historial de este proyecto y subirlo a un servidor.',
    action: 'Crear repositorio',
  },
  head: { branch: 'Rama actual', tag: 'Etiqueta actual', commit: 'Commit actual' },
  sync: {
    fetch: 'Fetch',
    pull: 'Pull',
    push: 'Push',
    ahead_one: '{{count}} commit por subir',
    ahead_other: '{{count, number}} commits por subir',
    behind_one: '{{count}} commit por bajar',
    behind_other: '{{count, number}} commits por bajar',
    upToDate: 'Al día',
    unpublished: 'Esta rama solo está en este teléfono',
    noCommits: 'Aún no hay commits',
    detached: 'No estás en una rama',
  },
  refs: {
    tab: 'Ramas y etiquetas',
    filter: 'Filtrar ramas y etiquetas',
    branches: 'Ramas',
    tags: 'Etiquetas',
    checkOut: 'Cambiar a {{name}}',
    date: '{{date, datetime(month: short; day: numeric)}}',
    dateWithYear: '{{date, datetime(year: numeric; month: short; day: numeric)}}',
    empty: 'Las ramas aparecen aquí después del primer commit.',
    noMatches: 'No hay ramas ni etiquetas que coincidan. Usa Fetch para buscar nuevas.',
  },
  changes: {
    tab_zero: 'Cambios',
    tab_one: 'Cambios ({{count}})',
    tab_other: 'Cambios ({{count, number}})',
    added: 'Nuevo',
    modified: 'Modificado',
    deleted: 'Eliminado',
    selectAll: 'Seleccionar todo',
    selected: 'Selección: {{selectedCount, number}} de {{totalCount, number}}',
    more_one: 'y {{count}} más',
    more_other: 'y {{count, number}} más',
    empty: 'No hay cambios sin commit',
    lastCommit: 'Último commit: {{subject}}',
  },
  diff: {
    hunk: 'Desde la línea {{lineNumber}}',
    openFile: 'Abrir en el editor',
    unavailable: 'No hay diferencias que mostrar',
    text: 'El archivo está vacío o solo cambiaron sus permisos.',
    binary: 'No es un archivo de texto.',
    tooLarge: 'Este archivo pesa más de 2 MB.',
  },
  discard: {
    title_one: '¿Descartar los cambios de {{count}} archivo?',
    title_other: '¿Descartar los cambios de {{count, number}} archivos?',
    message:
      'Los archivos vuelven al último commit y los nuevos se eliminan. No se puede deshacer.',
    confirm: 'Descartar',
    selection: 'Descartar los cambios seleccionados',
    file: 'Descartar cambios',
  },
  commit: {
    title_one: 'Hacer commit de {{count}} archivo',
    title_other: 'Hacer commit de {{count, number}} archivos',
    needsBranch: 'Crear una rama para el commit',
    message: 'Mensaje del commit',
    messageHint: 'Qué cambió y por qué',
    name: 'Tu nombre',
    email: 'Tu correo',
    identity: '{{name}} <{{email}}>',
    identityHint: 'Se guardan para tus próximos commits. Los verá quien pueda leer el repositorio.',
    changeIdentity: 'Cambiar',
    confirm: 'Hacer commit',
  },
  update: {
    checkout: { title: '¿Cambiar a {{name}}?', discard: 'Descartar y cambiar' },
    pull: { title: '¿Hacer pull de {{name}}?', discard: 'Descartar y hacer pull' },
    confirm: 'Cambiar',
    discarded_one:
      'Este archivo es distinto en {{name}}, así que perderías tus cambios. Para conservarlos, cancela y haz commit primero.',
    discarded_other:
      'Estos archivos son distintos en {{name}}, así que perderías tus cambios. Para conservarlos, cancela y haz commit primero.',
    kept_one: 'Se conservan tus cambios sin commit en este archivo.',
    kept_other: 'Se conservan tus cambios sin commit en estos archivos.',
  },
  newBranch: {
    title: 'Nueva rama',
    message: 'Se crea a partir de {{name}} y conserva tus cambios sin commit.',
    name: 'Nombre de la rama',
    confirm: 'Crear',
  },
  pushToNewBranch: {
    title: 'Hacer push a una rama nueva',
    message:
      'Tus commits pasan a la rama nueva, que podrás fusionar en el servidor. La rama {{name}} vuelve a seguir al servidor.',
    confirm: 'Hacer push',
  },
  remote: {
    title: 'URL del remoto',
    add: 'Agregar remoto',
    message: 'El repositorio que este proyecto usa para hacer pull y push.',
  },
  token: {
    title: 'Token para {{host}}',
    username: 'Usuario',
    label: 'Token',
    hint: 'Un token de acceso personal creado en la configuración de tu cuenta, no tu contraseña.',
    isSaved: 'Se usa el token guardado para {{host}}, a menos que ingreses otro.',
    remove: 'Quitar el token guardado',
    removed: 'Se quitó el token',
  },
  nextStep: {
    token: 'Ingresar un token',
    remote: 'Cambiar la URL del remoto',
    pushToNewBranch: 'Hacer push a una rama nueva',
  },
  done: {
    checkout: 'Ahora estás en {{name}}',
    commit_one: 'Se hizo commit de {{count}} archivo',
    commit_other: 'Se hizo commit de {{count, number}} archivos',
    fetch: 'Ramas y etiquetas actualizadas',
    pull: 'Se bajaron los commits de {{name}}',
    push: 'Tus commits ya están en el servidor',
    upToDate: 'No hay commits nuevos',
  },
  errors: {
    GIT_ACCESS_DENIED:
      'Falló la autenticación: {{host}} denegó el acceso. Usa un token con permiso para este repositorio.',
    GIT_AUTHENTICATION_FAILED:
      'Falló la autenticación. Ingresa un token válido para {{host}} o revisa la URL.',
    GIT_AUTHOR_INVALID: 'El nombre no puede contener < ni >.',
    GIT_BRANCH_DIVERGED:
      'Esta rama divergió: hay commits nuevos tanto aquí como en el servidor. No se cambió nada.',
    GIT_BRANCH_EXISTS: 'El nombre {{name}} entra en conflicto con una rama existente.',
    GIT_CHANGES_CONFLICT:
      'No se cambió nada porque estos archivos tienen cambios nuevos: {{paths}}',
    GIT_CONNECTION_LOST:
      'Se perdió la conexión antes de terminar la transferencia. Vuelve a intentarlo.',
    GIT_DETACHED_HEAD: 'Primero crea una rama o cámbiate a una.',
    GIT_EMAIL_INVALID: 'Ingresa una dirección de correo.',
    GIT_EXTERNAL_PROGRAM:
      'Este repositorio procesa sus archivos con otro programa ({{command}}), que Cortado no ejecuta.',
    GIT_HOST_UNREACHABLE: 'No se pudo conectar con el servidor. Revisa la URL y tu conexión.',
    GIT_INVALID_BRANCH_NAME: 'Usa letras, dígitos, -, _ y /, sin espacios.',
    GIT_MESSAGE_REQUIRED: 'Describe tus cambios.',
    GIT_NO_DEFAULT_BRANCH:
      'Este repositorio no tiene rama predeterminada. Ingresa la rama que quieres clonar.',
    GIT_NO_REMOTE: 'Primero agrega un remoto.',
    GIT_NO_UPSTREAM: 'Esta rama no está en el servidor. Haz push para crearla allí.',
    GIT_NOT_A_REPOSITORY: 'Este proyecto no es un repositorio de Git.',
    GIT_NOTHING_TO_COMMIT: 'Los archivos seleccionados ya no tienen cambios.',
    GIT_OBJECT_TOO_LARGE:
      'Este repositorio tiene un archivo demasiado grande para la memoria de este teléfono.',
    GIT_OPERATION_IN_PROGRESS:
      'Este repositorio tiene un merge o un rebase a medias. Termínalo en una computadora y vuelve a importarlo.',
    GIT_PUSH_BEHIND:
      'Push rechazado: el servidor tiene commits más recientes en esta rama. Tus commits siguen en este teléfono.',
    GIT_PUSH_DECLINED:
      'El servidor rechazó el push. Tus commits siguen en este teléfono.\n{{reason}}',
    GIT_REDIRECTED:
      'Este repositorio se movió a {{host}} y tu token no se envió allí. Usa su nueva URL.',
    GIT_REF_NOT_FOUND: 'No se encontró ninguna rama ni etiqueta llamada {{name}}.',
    GIT_REPOSITORY_NOT_FOUND:
      'No se encontró el repositorio. Revisa la URL. Si es privado, también necesitas un token.',
    GIT_SERVER_ERROR: '{{host}} respondió con el error {{statusCode}}. Inténtalo más tarde.',
    GIT_TLS_FAILED:
      'No se pudo establecer una conexión segura. Revisa la URL y la fecha de tu teléfono, o prueba otra red.',
    GIT_TOKEN_NEEDS_HTTPS:
      'El token solo se envía por HTTPS. Usa una URL que empiece con https://.',
    GIT_TOKEN_REQUIRED: 'Ingresa un token.',
    GIT_UNSAFE_PATH: 'Se rechazó este repositorio porque tiene un nombre de archivo inseguro.',
    GIT_UNSUPPORTED_REMOTE: 'Usa una URL de repositorio que empiece con https://.',
    GIT_UPDATE_INTERRUPTED:
      'El último cambio de rama o pull se interrumpió, así que Cortado lo deshizo. Puedes volver a intentarlo.',
    GIT_URL_INVALID: 'Ingresa una URL como https://github.com/equipo/proyecto.',
    GIT_URL_REQUIRED: 'Ingresa la URL del repositorio.',
    TARGET_EXISTS: 'Ya existe una carpeta llamada {{name}}. Elige otro nombre para el proyecto.',
  },
};
