import pg from 'pg';

const { prepareValue } = (pg as typeof pg & { utils: { prepareValue: (value: unknown) => string } }).utils;

/** For each connection, the name of each statement that has been prepared on it. */
const prepared = new WeakMap<pg.Connection, Map<string, string>>();

/**
 * Statements that go to the database in one write, and are answered in one. pg's own queries each ask for a description
 * of their rows and for an answer at once, which wakes both sides for every statement. If one fails, they all do.
 */
export class RoundTrip implements pg.Submittable {
  #statements: { text: string; values: string[] }[] = [];
  #names = new Map<string, string>();
  #replies: (string | undefined)[] = [];
  #answered = 0;
  #ended = Promise.withResolvers<void>();

  /** pg wraps this in its timeout. */
  callback = (error?: Error) => (error ? this.#ended.reject(error) : this.#ended.resolve());

  /** Gives the text of the one value that the statement selects, if it selects any. */
  add(text: string, values: readonly unknown[] = []) {
    const index = this.#statements.push({ text, values: values.map((value) => prepareValue(value)) }) - 1;
    return this.#ended.promise.then(() => this.#replies[index]);
  }

  submit(connection: pg.Connection) {
    this.#names = prepared.get(connection) ?? this.#names;
    prepared.set(connection, this.#names);
    connection.stream.cork();
    for (const { text, values } of this.#statements.splice(0)) {
      connection.bind({ statement: this.#names.get(text) ?? this.#prepare(connection, text), values }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  #prepare(connection: pg.Connection, text: string) {
    const name = `pipelined_${this.#names.size}`;
    connection.close({ type: 'S', name }, true);
    connection.parse({ name, text, types: [] }, true);
    this.#names.set(text, name);
    return name;
  }

  handleDataRow({ fields }: { fields: (string | undefined)[] }) {
    this.#replies[this.#answered] = fields[0];
  }

  handleCommandComplete() {
    this.#answered++;
  }

  handleReadyForQuery() {
    this.callback();
  }

  handleError(error: Error) {
    // Those behind the one that failed were never prepared, so all are prepared afresh.
    this.#names.clear();
    this.callback(error);
  }
}
