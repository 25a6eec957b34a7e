import { RangeSet, RangeValue, StateEffect, StateField, type EditorState } from '@codemirror/state';

/** An underlined range. It may be empty, as for a missing `;`. */
export interface Squiggle {
  /** Chosen by the caller, to find the message when the squiggle is tapped. */
  id: number;
  from: number;
  to: number;
  severity: 'error' | 'warning';
}

/** A tap target is at least this many characters wide, about 44 dp at the default font size. */
const MIN_TARGET_LENGTH = 5;

class SquiggleValue extends RangeValue {
  // Text typed at either end stays outside, so typing at an empty squiggle removes it.
  override startSide = 1;
  override endSide = -1;

  constructor(
    readonly id: number,
    readonly severity: Squiggle['severity'],
  ) {
    super();
  }
}

export const setSquigglesEffect = StateEffect.define<readonly Squiggle[]>();

export const squigglesField = StateField.define<RangeSet<SquiggleValue>>({
  create: () => RangeSet.empty,
  update(squiggles, { effects, changes, newDoc: { length } }) {
    for (const effect of effects) {
      if (!effect.is(setSquigglesEffect)) continue;
      const ranges = effect.value.map(({ id, from, to, severity }) =>
        new SquiggleValue(id, severity).range(Math.min(from, length), Math.min(to, length)),
      );
      return RangeSet.of(ranges, true);
    }
    return squiggles.map(changes);
  },
});

/** Returns the squiggles that touch `from`..`to`, at their current offsets. */
export function getSquiggles(state: EditorState, from: number, to: number): Squiggle[] {
  const squiggles: Squiggle[] = [];
  state.field(squigglesField).between(from, to, (start, end, { id, severity }) => {
    squiggles.push({ id, from: start, to: end, severity });
  });
  return squiggles;
}

/** Returns the squiggles that a tap at `offset` hits. Short ones are widened within their line. */
export function findTappedSquiggles(state: EditorState, offset: number): Squiggle[] {
  const line = state.doc.lineAt(offset);
  return getSquiggles(state, line.from, line.to).filter(({ from, to }) => {
    const slop = Math.max(MIN_TARGET_LENGTH - (to - from), 0) / 2;
    return offset >= from - slop && offset <= to + slop;
  });
}
