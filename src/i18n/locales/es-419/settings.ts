import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Configuración',
  appearance: 'Apariencia',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  language: 'Idioma',
  languages: { en: 'English', 'es-419': 'Español' },
  editor: 'Editor',
  previewGreeting: 'Hola',
  fontSize: 'Tamaño de letra',
  tabWidth: 'Ancho de tabulación',
  wordWrap: 'Ajuste de línea',
  keyboard: 'Teclado',
  keyboards: { code: 'Código', standard: 'Estándar' },
  keyboardHints: {
    code: 'Desactiva el autocorrector y las sugerencias. Elige Estándar para dictar o usar emojis y otros alfabetos.',
    standard: 'Tu teclado de siempre. Elige Código si el autocorrector cambia lo que escribes.',
  },
  java: 'Java',
  maximumHeap: 'Heap máximo',
  maximumHeapHint: 'Se aplica a los programas que inicies a partir de ahora.',
  megabytes: '{{value}} MB',
  about: {
    title: 'Información y licencias',
    version: 'Versión {{version}}',
    runtime: 'OpenJDK {{version}} · HotSpot',
    licenses: 'Licencias de código abierto',
  },
  errors: {},
};
