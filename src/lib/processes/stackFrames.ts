/** A position in a class, as a stack trace reports it. */
export interface StackFrame {
  /** The binary name, such as `school.Student$Builder`. */
  className: string;
  fileName: string;
  line: number;
}

export interface TextSegment {
  text: string;
  /** Set when `text` is the `File.java:12` of a stack frame. */
  frame?: StackFrame;
}

const FRAME_PATTERN = /\bat (?:([^\s(]*)\/)?([^\s(/]+)\.[^\s.(/]+\((([^\s:()]+\.java):(\d+))\)/g;
const JDK_MODULE_PATTERN = /^(?:java|jdk)\./;

/** Splits `text` around the source location of each stack frame that is not in the JDK. */
export function splitAtStackFrames(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(FRAME_PATTERN)) {
    const [frameText, moduleName = '', className = '', location = '', fileName = '', line] = match;
    if (JDK_MODULE_PATTERN.test(moduleName)) continue;
    const locationOffset = match.index + frameText.lastIndexOf('(') + 1;
    segments.push(
      { text: text.slice(offset, locationOffset) },
      { text: location, frame: { className, fileName, line: Number(line) } },
    );
    offset = locationOffset + location.length;
  }
  return [...segments, { text: text.slice(offset) }];
}
