import type { assist as english } from '../en/assist';

export const assist: typeof english = {
  sections: {
    deprecated: 'Obsoleto',
    typeParameters: 'Parámetros de tipo',
    parameters: 'Parámetros',
    returns: 'Devuelve',
    throws: 'Lanza',
    seeAlso: 'Ver también',
    since: 'Desde',
  },
  unavailable: {
    JDK_SOURCES_MISSING: 'Este JDK no incluye src.zip, así que solo se muestra la firma.',
    LIBRARY_SOURCES_MISSING:
      'Esta biblioteca no tiene un jar de código fuente, así que solo se muestra la firma.',
  },
  quickFixes: {
    importType: 'Importar {{name}}',
    removeUnusedImports: 'Quitar imports sin usar',
    addThrows: 'Agregar throws {{name}}',
    surroundWithTryCatch: 'Envolver en try/catch',
    addCatchClause: 'Agregar catch para {{name}}',
    implementMethods: 'Implementar métodos',
    insertSemicolon: "Insertar ';'",
  },
  errors: {
    FORMAT_SYNTAX_ERROR: 'Corrige el error de sintaxis de la línea {{line}} y vuelve a formatear.',
  },
};
