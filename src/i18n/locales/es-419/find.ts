import type { find as english } from '../en/find';

export const find: typeof english = {
  query: 'Buscar en el proyecto',
  scope: 'Ámbito',
  scopes: { classes: 'Clases', text: 'Texto', files: 'Archivos' },
  toggles: {
    isCaseSensitive: 'Distinguir mayúsculas',
    isWholeWord: 'Palabra completa',
    isRegex: 'Expresión regular',
  },
  fileMask: 'Máscara',
  fileMaskHint: 'Por ejemplo, *.java, !*Test.java',
  prompt: {
    title: 'Busca en todo el proyecto',
    classes: 'Escribe parte del nombre de una clase, una interfaz o un enum.',
    text: 'Incluye los cambios sin guardar. Filtra con una máscara de archivos como *.java.',
    files: 'Escribe parte del nombre de un archivo o de una ruta con /.',
  },
  noResults: { title: 'Sin resultados', message: 'Prueba con otro ámbito o desactiva un filtro.' },
  failed: 'No se pudo buscar',
  summary: '{{results}} en {{files}}',
  resultCount_one: '1 resultado',
  resultCount_other: '{{count}} resultados',
  fileCount_one: '1 archivo',
  fileCount_other: '{{count}} archivos',
  truncated: 'Se muestran los primeros 1000 resultados. Acota la búsqueda para ver el resto.',
  oversized_one: 'Se omitió {{name}} porque pesa más de 16 MB.',
  oversized_other: 'Se omitieron {{count}} archivos porque pesan más de 16 MB.',
  matchLabel: 'Línea {{line}}: {{text}}',
  errors: {
    INVALID_PATTERN: 'Patrón no válido',
    INVALID_FILE_MASK: 'Máscara no válida. Usa un formato como *.java, !*Test.java',
    PATTERN_TOO_COMPLEX: 'Este patrón tarda demasiado. Prueba con uno más simple.',
  },
};
