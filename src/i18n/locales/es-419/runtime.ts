import type { runtime as english } from '../en/runtime';

export const runtime: typeof english = {
  errors: {
    FILE_ACCESS_DENIED: 'Cortado no tiene permiso para usar {{name}}.',
    FILE_BINARY:
      '{{name}} es binario o tiene una codificación desconocida. Cortado edita texto UTF-8.',
    FILE_CHANGED_ON_DISK: '{{name}} se modificó fuera del editor.',
    FILE_EXISTS: '{{name}} ya existe.',
    FILE_IO_FAILED: 'No se pudo leer o escribir un archivo: {{message}}',
    FILE_NOT_FOUND: '{{name}} ya no existe.',
    FILE_NOT_UTF8: '{{name}} no es texto UTF-8 válido.',
    FILE_NOT_WINDOWS_1252: '{{name}} no es texto UTF-8 ni Windows-1252.',
    FILE_TOO_LARGE: '{{name}} pesa más de 64 MB, el máximo que puede abrir el editor.',
    FILE_UTF16: '{{name}} es texto UTF-16. Ábrelo para convertirlo.',
    LOW_STORAGE: 'Queda poco espacio en tu teléfono. Libera espacio y vuelve a intentarlo.',
    PROCESS_INPUT_CLOSED: 'Este programa ya no acepta datos de entrada.',
    PROCESS_LIMIT_REACHED: 'Primero detén un proceso',
    PROCESS_NOT_FOUND: 'Este proceso ya no está en la lista.',
    PROCESS_START_FAILED: 'No se pudo iniciar Java: {{message}}',
    PROCESS_STILL_RUNNING: 'Detén este proceso antes de quitarlo.',
    RUNTIME_UNAVAILABLE: 'No se pudo preparar Java en este teléfono: {{message}}',
    TEXT_CONTAINS_NUL:
      'No se puede guardar {{name}} porque contiene un carácter nulo invisible. Deshaz lo último que pegaste.',
  },
};
