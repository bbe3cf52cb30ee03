export type Wrap = (inner: string) => string;

/** How one provider writes each construct. Whatever it leaves out is written as plain text. */
export type Syntax = {
  /** Keeps text from being read as markup. `isAlone` says that no other markup shares its paragraph. */
  escape?: (text: string, isAlone: boolean) => string;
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

  // These take raw text.
  address?: Wrap;
  code?: Wrap;
  codeBlock?: Wrap;

  /** Headings down to this level are written with `#`, and the rest in bold. */
  headings?: number;
  bullet?: string;
  rule?: string;
  /** How many tables in one message are written with pipes. The rest become lines. */
  tables?: number;
};
