import type { ChangeDesc, Text } from '@codemirror/state';
import type { Language } from '../languages';
import { LineCache } from '../LineCache';
import {
  createStartState,
  tokenizeLine,
  type ParserState,
  type Token,
  type TokenizedLine,
} from './tokenize';

interface Block {
  tokensByLine: Token[][];
  endState: ParserState;
  /** Whether the start state was guessed, which is wrong inside a very long comment. */
  isProvisional: boolean;
}

interface LineMemo {
  startState?: ParserState;
  result?: TokenizedLine;
}

const BLOCK_LINE_COUNT = 32;
/** A block further than this from the last checkpoint starts from a guessed state. */
const LOOKBACK_BLOCK_COUNT = 6;
/** 20,000 lines take seconds to parse. A greater distance costs too much CPU time. */
const MAX_CORRECTION_BLOCK_COUNT = 625;
const MAX_CACHED_BLOCKS = 32;
const MAX_COMPARISON_DEPTH = 32;

/** Tokenizes the lines that are asked for, starting from a parser state saved every 32 lines. */
export class Highlighter {
  /** `checkpoints[index]` is the exact state at the start of block `index`. */
  private readonly checkpoints: ParserState[];
  private readonly blocks = new Map<number, Block>();
  private readonly memos = new LineCache<LineMemo>(() => ({}));

  constructor(
    private text: Text,
    private readonly language: Language,
  ) {
    this.checkpoints = [createStartState(language)];
  }

  getTokens(lineNumber: number): Token[] {
    const block = this.getBlock(getBlockIndex(lineNumber));
    return block.tokensByLine[(lineNumber - 1) % BLOCK_LINE_COUNT];
  }

  applyChanges(changes: ChangeDesc, newText: Text): void {
    let firstOffset = this.text.length;
    changes.iterChangedRanges((from) => {
      firstOffset = Math.min(firstOffset, from);
    });
    const firstIndex = getBlockIndex(this.text.lineAt(firstOffset).number);
    this.text = newText;
    this.checkpoints.length = Math.min(this.checkpoints.length, firstIndex + 1);
    for (const index of this.blocks.keys()) {
      if (index >= firstIndex) this.blocks.delete(index);
    }
  }

  /** Returns whether the line's tokens are provisional and close enough to be made exact. */
  needsCorrection(lineNumber: number): boolean {
    const index = getBlockIndex(lineNumber);
    const distance = index - this.checkpoints.length;
    return distance <= MAX_CORRECTION_BLOCK_COUNT && this.getBlock(index).isProvisional;
  }

  /** Parses one block past the last checkpoint, as a step towards replacing provisional tokens. */
  advanceCheckpoint(): void {
    const index = this.checkpoints.length - 1;
    if (index >= getBlockIndex(this.text.lines)) return;
    let state = this.checkpoints[index];
    for (const line of this.iterateBlock(index)) {
      state = tokenizeLine(this.language, line, state).endState;
    }
    this.checkpoints.push(state);
  }

  private getBlock(index: number): Block {
    const lastCheckpointIndex = this.checkpoints.length - 1;
    const isNearCheckpoint = index - lastCheckpointIndex <= LOOKBACK_BLOCK_COUNT;
    const cachedBlock = this.blocks.get(index);
    if (cachedBlock && !(cachedBlock.isProvisional && isNearCheckpoint)) return cachedBlock;

    let firstIndex = index;
    if (isNearCheckpoint) {
      firstIndex = Math.min(index, lastCheckpointIndex);
    } else {
      const minIndex = index - LOOKBACK_BLOCK_COUNT;
      while (firstIndex > minIndex && !this.blocks.has(firstIndex - 1)) firstIndex--;
    }
    for (; firstIndex < index; firstIndex++) this.parseBlock(firstIndex);
    return this.parseBlock(index);
  }

  private parseBlock(index: number): Block {
    const isProvisional = index >= this.checkpoints.length;
    let state = isProvisional
      ? (this.blocks.get(index - 1)?.endState ?? createStartState(this.language))
      : this.checkpoints[index];
    const tokensByLine: Token[][] = [];
    for (const line of this.iterateBlock(index)) {
      const { tokens, endState } = this.tokenizeMemoized(line, state);
      tokensByLine.push(tokens);
      state = endState;
    }
    if (index === this.checkpoints.length - 1) this.checkpoints.push(state);

    const block = { tokensByLine, endState: state, isProvisional };
    this.blocks.set(index, block);
    if (this.blocks.size > MAX_CACHED_BLOCKS) {
      const [oldestIndex] = this.blocks.keys();
      this.blocks.delete(oldestIndex);
    }
    return block;
  }

  /** An edit rarely changes the state in which later lines start, so their tokens are reused. */
  private tokenizeMemoized(line: string, startState: ParserState): TokenizedLine {
    const memo = this.memos.get(line);
    if (!memo.result || !areEqual(memo.startState, startState, MAX_COMPARISON_DEPTH)) {
      memo.result = tokenizeLine(this.language, line, startState);
    }
    memo.startState = startState;
    return memo.result;
  }

  private iterateBlock(index: number): Iterable<string> {
    const firstLineNumber = index * BLOCK_LINE_COUNT + 1;
    const endLineNumber = Math.min(firstLineNumber + BLOCK_LINE_COUNT, this.text.lines + 1);
    return this.text.iterLines(firstLineNumber, endLineNumber);
  }
}

function getBlockIndex(lineNumber: number): number {
  return Math.floor((lineNumber - 1) / BLOCK_LINE_COUNT);
}

/** Compares structurally. A state holds one nested object per open bracket, hence `maxDepth`. */
function areEqual(first: unknown, second: unknown, maxDepth: number): boolean {
  if (first === second) return true;
  if (maxDepth === 0 || !isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => areEqual(first[key], second[key], maxDepth - 1))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
