import type { compiler as english } from '../en/compiler';

export const compiler: typeof english = {
  errors: {
    OUTPUT_PATH_NOT_DIRECTORY:
      '“{{path}}” es un enlace o un archivo, así que las clases compiladas no se pueden guardar ahí. Elimínalo o renómbralo.',
    TEST_DEPENDENCIES_UNRESOLVED: 'Resuelve las dependencias antes de ejecutar las pruebas.',
    BUILD_DID_NOT_FINISH: 'No se pudo terminar de compilar {{fileName}}. Vuelve a intentarlo.',
    FILE_NOT_IN_BUILD: 'Esto solo funciona en archivos que forman parte de la compilación.',
    SYMBOL_NOT_FOUND: 'Coloca el cursor sobre el nombre de una clase, un método o una variable.',
    JDK_SOURCE_NOT_FOUND: 'Este entorno de Java no incluye el código fuente de {{name}}.',
    LIBRARY_SOURCE_NOT_FOUND: 'El código fuente de {{name}} no está en este teléfono.',
    GENERATED_SYMBOL: '{{name}} se genera al compilar y no tiene código fuente.',
    RENAME_EXTERNAL_SYMBOL: '{{name}} viene de Java o de una biblioteca y no se puede renombrar.',
    RENAME_INVALID_NAME: '“{{name}}” no es un nombre válido en Java.',
    RENAME_FILE_EXISTS: '{{path}} ya existe.',
    RENAME_CONFLICT: '“{{name}}” rompería o cambiaría el código de {{path}}, línea {{line}}.',
    RENAME_BLOCKED_BY_ERRORS: 'Corrige el error de {{path}}, línea {{line}}, antes de renombrar.',
  },
};
