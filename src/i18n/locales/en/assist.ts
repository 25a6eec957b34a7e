export const assist = {
  sections: {
    deprecated: 'Deprecated',
    typeParameters: 'Type parameters',
    parameters: 'Parameters',
    returns: 'Returns',
    throws: 'Throws',
    seeAlso: 'See also',
    since: 'Since',
  },
  unavailable: {
    JDK_SOURCES_MISSING: 'This JDK has no src.zip, so only the signature is available.',
    LIBRARY_SOURCES_MISSING: 'This library has no source jar, so only the signature is available.',
  },
  quickFixes: {
    importType: 'Import {{name}}',
    removeUnusedImports: 'Remove unused imports',
    addThrows: 'Add throws {{name}}',
    surroundWithTryCatch: 'Surround with try/catch',
    addCatchClause: 'Add catch for {{name}}',
    implementMethods: 'Implement methods',
    insertSemicolon: "Insert ';'",
  },
  errors: {
    FORMAT_SYNTAX_ERROR: 'Fix the syntax error on line {{line}}, then format again.',
  },
};
