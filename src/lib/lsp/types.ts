/** A 0-based line and UTF-16 column. */
export interface Position {
  line: number;
  character: number;
}

/** `end` is exclusive. */
export interface Range {
  start: Position;
  end: Position;
}

export interface Location {
  uri: string;
  range: Range;
}

export interface TextEdit {
  range: Range;
  newText: string;
}

export interface TextDocumentParams {
  textDocument: { uri: string };
}

export interface TextDocumentPositionParams extends TextDocumentParams {
  position: Position;
}
