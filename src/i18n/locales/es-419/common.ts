import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Cortado',
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  copied: 'Copiado',
  copy: 'Copiar',
  create: 'Crear',
  decrease: 'Reducir {{name}}',
  delete: 'Eliminar',
  dismiss: 'Descartar',
  increase: 'Aumentar {{name}}',
  loading: 'Cargando',
  optional: 'Opcional',
  rename: 'Renombrar',
  retry: 'Reintentar',
  save: 'Guardar',
  unexpectedError: 'Algo salió mal: {{message}}',
  crash: {
    title: 'Cortado tuvo un problema',
    saving: 'Guardando tus archivos abiertos…',
    saved: 'Tus archivos abiertos están guardados y los programas siguen en ejecución.',
    unsaved:
      'Algunos archivos no se pudieron guardar. Cortado intentará recuperarlos al reiniciar.',
    restart: 'Reiniciar',
  },
  discard: {
    title: '¿Descartar lo que escribiste?',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  errors: {
    CANCELLED: 'Cancelado',
    OFFLINE: 'No tienes conexión',
    TOOLING_SERVER_STOPPED:
      'Las herramientas de Java se detuvieron de forma inesperada. Vuelve a intentarlo.',
    NAME_REQUIRED: 'Escribe un nombre.',
    PROJECT_NAME_TOO_LONG: 'Usa 64 caracteres o menos.',
    PROJECT_NAME_INVALID: 'Usa solo letras, dígitos, _ y -, sin espacios.',
    PROJECT_NAME_TAKEN: 'Ya existe un proyecto con este nombre.',
    IDENTIFIER_INVALID: 'Empieza con una letra y usa solo letras, dígitos y _.',
    IDENTIFIER_RESERVED: 'Las palabras reservadas de Java no se pueden usar como nombres.',
    PACKAGE_NAME_INVALID: 'Usa nombres separados por puntos, como com.ejemplo.app.',
    PACKAGE_NAME_RESERVED: 'Los paquetes que empiezan con "java" pertenecen a Java.',
  },
};
