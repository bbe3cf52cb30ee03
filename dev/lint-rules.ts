interface Node {
  type: string;
  name?: string;
  value?: unknown;
  regex?: { flags: string };
  callee?: Node;
  arguments?: Node[];
}

const flagsOf = (node: Node) => (node.callee?.name === 'RegExp' ? node.arguments?.[1]?.value : node.regex?.flags);

/** An oxlint plugin, for what its own rules cannot forbid. Jest and browsers accept what a phone would crash on. */
export default {
  meta: { name: 'hermes' },
  rules: {
    'no-v-flag': {
      create(context: { report(problem: { node: Node; message: string }): void }) {
        function check(node: Node) {
          const flags = flagsOf(node);
          if (typeof flags === 'string' && flags.includes('v')) {
            context.report({ node, message: 'Hermes lacks the `v` flag: use `u`.' });
          }
        }
        return { Literal: check, NewExpression: check, CallExpression: check };
      },
    },
  },
};
