import type { run as english } from '../en/run';

export const run: typeof english = {
  run: 'Ejecutar',
  build: 'Compilar',
  buildSucceeded: 'Compilación exitosa',
  compiling: 'Compilando',
  emptyTitle: 'Aún no has ejecutado nada',
  emptyMessage: 'Toca Ejecutar para ver aquí la salida de tu programa.',
  options: 'Opciones de ejecución',
  optionsHint: 'Mantén presionado para ver las opciones de ejecución',
  runFile: 'Ejecutar {{name}}',
  chooseMainClass: 'Elige la clase principal',
  changeMainClass: 'Cambiar la clase principal',
  programArguments: 'Argumentos del programa',
  arguments: 'Argumentos',
  argumentsHint: 'Sepáralos con espacios. Usa comillas para agrupar "dos palabras".',
  unset: 'Sin definir',
  excludeFromBuild: 'Excluir de la compilación',
  includeInBuild: 'Incluir en la compilación',
  errors: {
    COMPILATION_FAILED: 'Primero corrige los errores',
    NO_MAIN_CLASS:
      'No hay nada que ejecutar. Agrega public static void main(String[] args) a una clase.',
    NO_MAIN_METHOD: '{{name}} no tiene public static void main(String[] args).',
    UNCLOSED_QUOTE: 'Falta la comilla {{quote}} de cierre.',
  },
};
