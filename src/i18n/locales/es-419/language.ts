import type { language as english } from '../en/language';

export const language: typeof english = {
  suggestions: 'Sugerencias',
  documentation: 'Documentación',
  goToDefinition: 'Ir a la definición',
  findUsages: 'Buscar usos',
  outline: 'Estructura del archivo',
  renameSymbol: 'Renombrar símbolo',
  format: 'Formatear código',
  noSymbol: 'Aquí no hay documentación. Elige una clase, un método, un campo o una variable.',
  nextOverload: 'Mostrar la siguiente sobrecarga, {{number}} de {{total}}',
  overloadPosition: '{{number}}/{{total}}',
  raiseLevel: 'Usar Java {{languageLevel}}',
  resolve: 'Resolver',
  noProblems: {
    title: 'Sin problemas',
    message: 'Los errores y las advertencias aparecen aquí mientras escribes.',
  },
  problemsUnavailable: 'No se está revisando tu código',
  problemsHint:
    'Mantén presionado un problema para copiarlo o excluir su archivo de la compilación.',
  copyMessage: 'Copiar mensaje',
  problemLabels: {
    error: 'Error: {{message}}, {{location}}',
    warning: 'Advertencia: {{message}}, {{location}}',
  },
  usages: {
    title: 'Usos de {{name}}',
    count_one: '1 uso',
    count_other: '{{count}} usos',
    empty: 'No se usa en este proyecto',
  },
  outlineFilter: 'Filtrar por nombre',
  outlineEmpty: 'No se encontraron declaraciones',
  rename: {
    title: 'Renombrar {{name}}',
    message: 'También cambian todos sus usos en el proyecto.',
    label: 'Nuevo nombre',
    done_one: 'Se renombró en 1 archivo',
    done_other: 'Se renombró en {{count}} archivos',
  },
  requestFailed: 'No se pudo completar',
  errors: {
    DOCUMENT_CHANGED: 'El archivo cambió mientras tanto. Vuelve a intentarlo.',
    DEFINITION_NOT_FOUND:
      'No se encontró la definición. Elige un nombre cuyo código fuente esté disponible.',
  },
};
