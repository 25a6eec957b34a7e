import type { testing as english } from '../en/testing';

export const testing: typeof english = {
  emptyTitle: 'Aún no hay resultados',
  emptyMessage: 'Aquí aparecen los resultados de las pruebas de JUnit 4 y Jupiter.',
  runAll: 'Ejecutar todas las pruebas',
  runFile: 'Ejecutar las pruebas de {{name}}',
  runAtCursor: 'Ejecutar la prueba en el cursor',
  rerunFailed: 'Repetir fallidas',
  rerunNamed: 'Repetir {{name}}',
  starting: 'Iniciando las pruebas…',
  stop: 'Detener las pruebas',
  expected: 'Esperado',
  actual: 'Obtenido',
  openFailure: 'Abrir {{location}}',
  duration: '{{durationMs}} ms',
  openDependencies: 'Abrir Dependencias',
  showProblems: 'Ver problemas',
  showOutput: 'Ver salida',
  counts: {
    failed_one: '{{count}} fallida',
    failed_other: '{{count}} fallidas',
    passed_one: '{{count}} exitosa',
    passed_other: '{{count}} exitosas',
    skipped_one: '{{count}} omitida',
    skipped_other: '{{count}} omitidas',
  },
  status: {
    pending: 'en espera',
    running: 'en ejecución',
    passed: 'exitosa',
    failed: 'fallida',
    skipped: 'omitida',
  },
  errors: {
    NO_TESTS_FOUND: 'No se encontraron pruebas. Una prueba es un método anotado con @Test.',
    JUNIT_MISSING:
      'Este proyecto no usa JUnit. Agrega org.junit.jupiter:junit-jupiter como dependencia de prueba.',
    JUNIT_LAUNCHER_MISSING:
      'Las pruebas de Jupiter también necesitan junit-platform-launcher y junit-jupiter-engine. Agrega ambas bibliotecas.',
    TEST_RUN_STOPPED: 'Ejecución detenida. Se omitieron las pruebas restantes.',
    TEST_RUN_INCOMPLETE:
      'Las pruebas terminaron antes de tiempo. Quizá alguna llamó a System.exit o agotó la memoria.',
  },
};
