import type { processes as english } from '../en/processes';

export const processes: typeof english = {
  title: 'Procesos',
  runningSection: 'En ejecución · {{runningCount}} de {{limit}}',
  finishedSection: 'Finalizados',
  clearFinished: 'Borrar los procesos finalizados',
  clearTitle: '¿Borrar los procesos finalizados?',
  clearMessage: 'Se eliminará su salida. Los programas en ejecución no se detienen.',
  emptyTitle: 'Aún no hay procesos',
  emptyMessage:
    'Abre un proyecto y toca Ejecutar. Los programas siguen en ejecución al salir de la app.',
  missingTitle: 'Este proceso ya no está en la lista',
  missingMessage: 'Su salida se borró.',
  startedAt: 'inicio: {{time}}',
  yesterday: 'ayer {{time}}',
  exitCode: 'código {{exitCode}}',
  stop: 'Detener',
  stopNamed: 'Detener {{name}}',
  closeNamed: 'Cerrar {{name}}',
  state: {
    starting: 'iniciando',
    running: 'en ejecución',
    exited: 'finalizado',
    killed: 'detenido',
    failed: 'fallido',
  },
  output: {
    copy: 'Copiar salida',
    copiedTail: 'Se copió el final de la salida',
    showEarlier: 'Ver salida anterior',
    dropped: 'Se descartó la salida anterior. Solo se conservan los últimos 5 MB.',
    scrollToEnd: 'Ir al final',
    windowNotice:
      'Este programa abre una ventana. Cortado no puede mostrar ventanas de Swing ni de AWT.',
    failedNotice: 'El programa falló o Android lo cerró para liberar memoria.',
  },
  input: {
    label: 'Entrada para {{name}}',
    placeholder: 'Escribe la entrada aquí',
    send: 'Enviar la entrada',
    end: 'Terminar la entrada',
    endKey: 'EOF',
  },
  permission: {
    denied: 'Sin notificaciones, los programas podrían detenerse en segundo plano.',
    turnOn: 'Activar',
  },
  notification: {
    channelName: 'Programas en ejecución',
    title_one: '{{count}} programa en ejecución',
    title_other: '{{count}} programas en ejecución',
    hint: 'Toca para ver la salida o detener un programa',
    clone: 'Clonando un repositorio',
    resolve: 'Descargando bibliotecas',
  },
  errors: {
    SOURCE_NOT_IN_PROJECT: '{{name}} no forma parte de este proyecto.',
  },
};
