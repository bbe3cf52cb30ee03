import { callMcp, getSkill } from './assistants.ts';
import { sendMessage, type SendRequest } from './send.ts';
import type { Localized } from './text.ts';

/** The server's public address, and a send token. */
export interface Connection {
  url: string;
  token: string;
}

export interface Sample {
  id: string;
  group: 'script' | 'assistant';
  label: Localized;
  hint?: Localized;
  code: string;
}

/** Linux takes 128 KB in one argument, and a UTF-16 unit can take three bytes. */
const LONGEST_ARGUMENT = 40_000;

const named = (name: string) => ({ en: name, zh: name });
const addressOf = (url: string, path = '') => url.replace(/\/+$/, '') + path;
const pretty = (value: unknown) => JSON.stringify(value, null, 2);
const quoted = (word: string) => (/^[\w./:@-]+$/.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`);
const command = (...lines: string[]) => lines.join(' \\\n  ');

export const curlTo = (path: string, { url, token }: Connection, ...options: string[]) =>
  command(`curl ${quoted(addressOf(url, path))}`, `-H ${quoted(`Authorization: Bearer ${token}`)}`, ...options);

const curl = (connection: Connection, ...options: string[]) => curlTo(sendMessage.path, connection, ...options);

/** The command that makes this send from a POSIX shell. */
export function curlFor(connection: Connection, request: Partial<SendRequest>) {
  const body = quoted(JSON.stringify(request));
  const posting = (data: string) => curl(connection, "-H 'Content-Type: application/json'", `-d ${data}`);
  return body.length > LONGEST_ARGUMENT ? `printf %s ${body} | ${posting('@-')}` : posting(body);
}

function scriptSamples(connection: Connection): Omit<Sample, 'group'>[] {
  const endpoint = addressOf(connection.url, sendMessage.path);
  const bearer = `Bearer ${connection.token}`;
  return [
    {
      id: 'curl',
      label: named('curl'),
      code: curlFor(connection, { title: 'Disk almost full', content: '**db-1** is at 91%' }),
    },
    {
      id: 'pipe',
      label: { en: 'Command output', zh: '命令输出' },
      hint: { en: 'Put any command in place of df -h.', zh: '把 df -h 换成任意命令。' },
      code: `df -h 2>&1 | ${curl(
        connection,
        "--data-urlencode 'title=Disk usage'",
        '--data-urlencode contentType=text',
        '--data-urlencode content@-',
      )}`,
    },
    {
      id: 'approval',
      label: { en: 'Wait for approval', zh: '等待审批' },
      hint: {
        en: 'Put this in a script. It goes on only if you press Approve within ten minutes.',
        zh: '把它放进脚本。只有你在十分钟内按下 Approve，脚本才会继续。',
      },
      code: `api=${quoted(addressOf(connection.url, '/api'))}
call() {
  curl -sS --fail-with-body --max-time 40 -H ${quoted(`Authorization: ${bearer}`)} "$@"
}
approved() {
  sent=$(call "$api/send" --data-urlencode "title=$1" \\
    -d actions=Approve,Reject -d answerWithinSeconds=600) || return 1
  id=$(printf %s "$sent" | cut -d '"' -f 4)
  end=$(($(date +%s) + 600))
  while [ "$(date +%s)" -lt "$end" ]; do
    case $(call "$api/messages/$id/answer?wait=30") in
      *'"action":"Approve"'*) return 0 ;;
      *answered* | *expired* | *not_found* | *invalid_*) break ;;
      *) sleep 1 ;;
    esac
  done
  return 1
}

approved 'Deploy to production?' || exit 1
echo Deploying`,
    },
    {
      id: 'python',
      label: named('Python'),
      code: `import json
from urllib.request import Request, urlopen

message = {"title": "Backup finished", "content": "**42 GB** in 6 minutes"}
headers = {"Authorization": "${bearer}", "Content-Type": "application/json"}
urlopen(Request("${endpoint}", json.dumps(message).encode(), headers), timeout=10)`,
    },
    {
      id: 'node',
      label: named('Node'),
      code: `const reply = await fetch('${endpoint}', {
  method: 'POST',
  headers: { Authorization: '${bearer}', 'Content-Type': 'application/json' },
  body: JSON.stringify({ title: 'New order', content: 'Order **1042** is paid' }),
});
if (!reply.ok) throw new Error(await reply.text());`,
    },
    {
      id: 'powershell',
      label: named('PowerShell'),
      code: `$message = @{ title = 'Job finished'; content = 'No errors' } | ConvertTo-Json
Invoke-RestMethod -Method Post -Uri '${endpoint}' \`
  -Headers @{ Authorization = '${bearer}' } \`
  -ContentType 'application/json; charset=utf-8' -Body $message`,
    },
    {
      id: 'github-actions',
      label: named('GitHub Actions'),
      hint: {
        en: "Save the token as the repository secret MULTIPUSH_TOKEN, and make this the job's last step.",
        zh: '把令牌保存为仓库密钥 MULTIPUSH_TOKEN，再把这一步放在任务的最后。',
      },
      code: `- name: Report the failure
  if: failure()
  shell: bash
  env:
    MULTIPUSH_TOKEN: \${{ secrets.MULTIPUSH_TOKEN }}
  run: |
    curl --fail-with-body ${quoted(endpoint)} \\
      -H "Authorization: Bearer $MULTIPUSH_TOKEN" \\
      --data-urlencode "title=$GITHUB_WORKFLOW failed" \\
      --data-urlencode "content=$GITHUB_REPOSITORY, $GITHUB_REF_NAME" \\
      --data-urlencode "url=$GITHUB_SERVER_URL/$GITHUB_REPOSITORY/actions/runs/$GITHUB_RUN_ID"`,
    },
  ];
}

function assistantSamples({ url, token }: Connection): Omit<Sample, 'group'>[] {
  const server = { url: addressOf(url, callMcp.path), headers: { Authorization: `Bearer ${token}` } };
  return [
    {
      id: 'claude-code',
      label: named('Claude Code'),
      hint: {
        en: 'Run this once to add the MCP service to every project.',
        zh: '运行一次，即可为所有项目添加 MCP 服务。',
      },
      code: command(
        `claude mcp add --transport http --scope user multipush ${quoted(server.url)}`,
        `--header ${quoted(`Authorization: Bearer ${token}`)}`,
      ),
    },
    {
      id: 'cursor',
      label: named('Cursor'),
      hint: { en: 'Add this MCP service to ~/.cursor/mcp.json.', zh: '把这个 MCP 服务添加到 ~/.cursor/mcp.json。' },
      code: pretty({ mcpServers: { multipush: server } }),
    },
    {
      id: 'vscode',
      label: named('VS Code'),
      hint: {
        en: 'Run “MCP: Open User Configuration” and add this.',
        zh: '运行“MCP: Open User Configuration”命令，并添加以下内容。',
      },
      code: pretty({ servers: { multipush: { type: 'http', ...server } } }),
    },
    {
      id: 'skill',
      label: named('Skill'),
      hint: {
        en: "Keep both exports in your shell's profile. For agents other than Claude Code, use ~/.agents/skills.",
        zh: '把两行 export 写入 shell 配置文件。Claude Code 以外的助手请改用 ~/.agents/skills。',
      },
      code: [
        command(
          `curl -fsS ${quoted(addressOf(url, getSkill.path))}`,
          '--create-dirs -o ~/.claude/skills/multipush/SKILL.md',
        ),
        `export MULTIPUSH_URL=${quoted(addressOf(url))}`,
        `export MULTIPUSH_TOKEN=${quoted(token)}`,
      ].join('\n'),
    },
  ];
}

/** What Token & Docs shows, ready to paste. */
export const samplesFor = (connection: Connection): Sample[] => [
  ...scriptSamples(connection).map((sample) => ({ ...sample, group: 'script' as const })),
  ...assistantSamples(connection).map((sample) => ({ ...sample, group: 'assistant' as const })),
];
