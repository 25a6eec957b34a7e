import type { jshell as english } from '../en/jshell';

export const jshell: typeof english = {
  title: 'JShell',
  reset: 'Reiniciar',
  inputLabel: 'Escribe Java aquí',
  evaluate: 'Evaluar',
  evaluateNamed: 'Probar {{snippet}}',
  history: 'Historial',
  previousInput: 'Fragmento anterior',
  nextInput: 'Fragmento siguiente',
  suggestions: 'Sugerencias',
  emptyTitle: 'Prueba Java sin crear un proyecto',
  emptyMessage: 'Escribe una expresión, una sentencia o una declaración, o toca un ejemplo.',
  startFailed: 'No se pudo iniciar JShell',
  newSession: 'Nueva sesión. Se borraron las variables anteriores.',
  declarations: {
    method: 'el método {{name}}',
    class: 'la clase {{name}}',
    interface: 'la interfaz {{name}}',
    enum: 'el enum {{name}}',
    record: 'el record {{name}}',
    variable: 'la variable {{name}}',
  },
  notices: {
    created: 'se creó {{declaration}}',
    replaced: 'se reemplazó {{declaration}}',
    reset: 'se restableció {{declaration}} a null',
    incomplete: '{{event}}; aún falta declarar {{names}}',
    unusable: 'no se puede usar {{declaration}} hasta que declares {{names}}',
    exception: 'Excepción {{stackTrace}}',
    stopped: 'Detenido.',
    killed: 'El fragmento no se detuvo, así que JShell se reinició y se borraron sus variables.',
    exited: 'El fragmento terminó con el código {{exitCode}}, así que JShell se reinició.',
    heapExhausted:
      'Se agotó la memoria y JShell se reinició. Puedes aumentar el heap máximo en Configuración.',
    inputUnavailable:
      'Los fragmentos no pueden leer System.in. Para ingresar datos, ejecuta el código en un proyecto.',
    outputLimit: 'Se detuvo al llegar a 64 KB de salida.',
    commandUnavailable: 'Los comandos como /vars no están disponibles. Escribe código Java.',
  },
  errors: {
    JSHELL_EXITED: 'JShell terminó con el código {{exitCode}}.',
  },
};
