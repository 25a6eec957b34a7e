import type { dependencies as english } from '../en/dependencies';

export const dependencies: typeof english = {
  title: 'Dependencias',
  add: 'Agregar',
  addTitle: 'Agregar dependencia',
  resolve: 'Resolver',
  resolved: 'Todas las bibliotecas están descargadas',
  downloaded: 'Descargada',
  notDownloaded: 'Sin descargar',
  optionsFor: 'Opciones de {{name}}',
  changeVersion: 'Cambiar versión',
  showDeclaration: 'Ver en el archivo de compilación',
  showError: 'Ver error',
  remove: 'Quitar',
  removed: 'Se quitó {{name}} de {{path}}',
  version: 'Versión',
  latestStable: 'Última estable',
  prerelease: 'Versión preliminar',
  noVersions: 'Maven Central no tiene versiones de esta biblioteca. Revisa el nombre.',
  buildFile: 'Archivo de compilación',
  scope: 'Ámbito',
  scopes: { compile: 'Compilación', provided: 'Provista', runtime: 'Ejecución', test: 'Pruebas' },
  scopeHints: {
    compile: 'Para tu código y tus pruebas',
    provided: 'Solo al compilar, como Lombok',
    runtime: 'Solo al ejecutar, como un driver JDBC',
    test: 'Solo para tus pruebas, como JUnit',
  },
  empty: {
    title: 'Aún no hay dependencias',
    message: 'Agrega una biblioteca como Gson o JUnit desde Maven Central.',
  },
  plain: {
    title: 'Este proyecto no tiene archivo de compilación',
    message: 'Para usar una biblioteca, pon su jar en una carpeta llamada lib.',
  },
  phases: {
    descriptors: 'Buscando dependencias',
    libraries: 'Descargando bibliotecas',
    sources: 'Descargando documentación',
  },
  offline: {
    missing_one: 'Conéctate para descargar {{count}} biblioteca faltante.',
    missing_other: 'Conéctate para descargar {{count}} bibliotecas faltantes.',
    download: 'Conéctate para descargar bibliotecas.',
    search: 'Conéctate para buscar o escribe grupo:artefacto:versión.',
    versions: 'Conéctate para ver las versiones de esta biblioteca.',
  },
  search: {
    placeholder: 'Buscar en Maven Central',
    title: 'Busca una biblioteca',
    hint: 'Escribe un nombre como gson o pega coordenadas como org.json:json.',
    typed: 'Tus coordenadas',
    results: 'Maven Central',
    noResults: 'No se encontraron bibliotecas',
    noResultsHint: 'Revisa el nombre o escribe grupo:artefacto:versión.',
  },
  errors: {
    ARTIFACT_INDEX_TIMEOUT: 'Maven Central no respondió en 15 segundos.',
    ARTIFACT_INDEX_REFUSED: 'Maven Central rechazó la búsqueda (HTTP {{status}}).',
    ARTIFACT_INDEX_INVALID_RESPONSE:
      'La respuesta no vino de Maven Central. Revisa si esta red te pide iniciar sesión.',
    ARTIFACTS_NOT_FOUND:
      'No se encontró: {{coordinates}}. Revisa el nombre y la versión, y que su repositorio use HTTPS.',
    CHECKSUM_MISMATCH: 'Se descartó {{name}} porque no tiene checksum o este no coincide.',
    COORDINATES_INVALID: 'Coordenadas de Maven no válidas: {{coordinates}}',
    DECLARATION_NOT_EDITABLE:
      '{{name}} viene de un POM padre, un catálogo o una lista. Cámbiala a mano, a partir de la línea {{line}} de {{path}}.',
    DEPENDENCY_EXISTS: '{{path}} ya tiene {{name}}. Cambia su versión desde la lista.',
    DOWNLOAD_FAILED: 'No se pudo descargar {{name}}: {{reason}}',
  },
};
