export type Wrap = (inner: string) => string;

export type Place = {
  /** No other markup shares its paragraph. */
  isAlone: boolean;
  /** Nothing comes before it in the provider's line, so its first sign could start a block. */
  startsLine: boolean;
};

/** How one provider writes each construct. Whatever it leaves out is written as plain text. */
export type Syntax = {
  /** Keeps text from being read as markup, or flags the signs for which it cannot. */
  escape?: (text: string, place: Place) => string;
  /** Disarms mentions in the finished message, where no later step can put one back together. */
  defuse?: Wrap;
  /** Ends a line inside a paragraph, where a newline is not enough. */
  lineBreak?: string;
  /** Stands for each space that indents a line, where real ones would be dropped or start a code block. */
  indent?: string;

  // These take text that is already written.
  bold?: Wrap;
  italic?: Wrap;
  strike?: Wrap;
  /** Whether emphasis with this character at its edge fails to render when it touches a word. */
  needsSpace?: (edge: string) => boolean;
  link?: (label: string, url: string) => string;
  image?: (label: string, url: string) => string;
  quote?: Wrap;

  // These take raw text. Code that they cannot hold, they leave to be written as ordinary text.
  address?: Wrap;
  code?: (code: string) => string | undefined;
  codeBlock?: (code: string) => string | undefined;

  /** Headings down to this level are written with `#`, and the rest in bold. */
  headings?: number;
  bullet?: string;
  rule?: string;
  /** How many tables in one message are written with pipes. The rest become lines. */
  tables?: number;
};
