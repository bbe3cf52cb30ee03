import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { escapeHtml, literalMarkdown, parseBody, preview, titleOf, toHtml, toText } from '../src/index.ts';
import { shownBy, textIn } from './providers.ts';
import { flavors, html, markdown, seeded, write } from './support.ts';

const visible = (text) => text.replace(/\s/g, '');

function expectWhole(content) {
  const source = { content, contentType: 'markdown' };
  const body = parseBody(source);
  const title = titleOf(source, 1000);
  const below = visible(toText(parseBody({ ...source, title })));
  const shown = {
    html: textIn(toHtml(body)),
    preview: preview(source, 1000),
    title: title + content.replace(/^.*/, ''),
    belowTitle: below === visible(content) ? below : title + below,
    ...Object.fromEntries(flavors.map((flavor) => [flavor, shownBy(flavor, body)])),
  };
  expect(Object.entries(shown).find(([, text]) => visible(text) !== visible(content))).toBeUndefined();
}

describe('data keeps every character, in every output', () => {
  test.each([
    '[DOWN]: https://example.com/pay (503)',
    '[DOWN]: https://example.com/pay\n[DOWN] again',
    '手机 138****1234 和 139****5678',
    '用户 张*三 和 李*四',
    '用户张**和李**已下单，欧**娜、司**光',
    '用户王**已下单，手机138**',
    '尾号**1234，尾号**5678，浙江省**市**区',
    '192.168.**.** at 2027-**-** key=***, a***@example.com b***@example.com',
    '{"user":"**","key":"**"}',
    'password:\n******',
    '***',
    '* * * * * /opt/backup.sh',
    '* * * * *',
    '# nightly\n* 2 * * 1-5 run\n*/5 * * * * poll',
    '/var/log/*/*.log **/dist/** src/**/*.ts',
    `find . -name *cache* -o -name '*tmp*'`,
    '*cache*',
    'Get-Process *sql* | Stop-Process, 排除 *备份* 目录',
    'ignored: *bak, temp* and user_*_cache or order_*_lock',
    'Subject contains *invoice overdue*',
    '***ERROR*** column _id_ is missing',
    'kill `cat /run/app.pid`',
    '- 3.2% since yesterday',
    '* - nofile 65535\n* - nproc 4096',
    '---\nkind: Pod\nenv:\n- name: A\n  value: b\n- name: C',
    '/**\n * Doc\n * @param x\n */',
    '2027. 1. 9. 서버 점검',
    '<Error><Code>AccessDenied</Code><title>No</title></Error>',
    'the title is now <title>Hacked</title>',
    'SELECT COUNT(*), MAX(*)',
    'select `id`, t.* from `shop`.`orders` t /* slow */',
    'LISTEN *:80 *:*',
    'f(*args, **kwargs) g(**a,**b) 2**10 + 3**4 char *a, *b;',
    String.raw`C:\Users\张三\.ssh D:\logs\*.log App\_logs \\nas\c$\#old`,
    String.raw`^\[\d+\.\d+\]$ {\"a\":\"b\\n\"} -exec rm {} \;`,
    'curl \\\n  -d x',
    '404. Not found\n500. Error',
    '3. c\n2. b\n1. a',
    '1) one\n2) two',
    '007. Agent',
    '42.',
    'A:\n1. x\n2. y\nB:\n1. z',
    '__name__ __pycache__ _tmp_.log _a_b_ /_next/_data_/',
    '~/a ~/b 1~~5, 6~~9 好的~~谢谢~~',
    '~~~ WARNING ~~~\ndisk\n~~~~~~~~',
    '### ALERT ###',
    '# of errors: 3',
    '#!/bin/sh\n# Clean up\nrm x\n#',
    '>>> 1 + 1\n>= 90\n> 90% used\n>/dev/null',
    '> GET / HTTP/1.1\n< HTTP/1.1 503',
    '- replicas: 2\n+ replicas: 3',
    '+ added\n- removed',
    '--- a/x\n+++ b/x\n@@ -1 +0,0 @@\n- gone',
    '+ cd /opt\n+ make',
    '- - - [09/Jan] "GET /"\n-',
    'Name\n----\ndb1',
    'Total\n---\n3\n===',
    'id   name\n---- ----\n1    a',
    'a || b | c\n+---+\n| 1 |',
    'cmp <a> <b>, missing </div>, got <!DOCTYPE html> <Table name=users>',
    'From: Ops <ops@example.com>',
    'q=a&amp;b &lt;none&gt; &#39; &copy;',
    "cannot open `a' or `b', now=`date`",
    'handlers[0]() ![]()',
    'down!https://example.com/a',
    'https://example.com/~a/~b https://example.com/app?_g=(time:(from:now-1h))&_a=(q:x)',
    'WAF blocked: <script>alert(1)</script>',
    'blocked: q=<script>alert(1)</script> and <img src=x onerror=alert(1)>',
    'resolved to <input class="name">, under <div class="overlay"> and <link href="a.css">',
    '> shop@1.0.0 build\n> tsc -p .',
    '>       assert 1 == 2\nE       assert 1 == 2',
    '2a3\n> Added line',
    '#5 [2/3] RUN make\n------\n > [2/3] RUN make:\n------',
    '  # aws_instance.web will be destroyed\n  - resource "aws_instance" "web" {\n      - ami = "a" -> null\n    }',
    'ports:\n  - 80:80\n  - 443:443',
    'CONSTRAINT `fk_a` FOREIGN KEY (`a_id`) REFERENCES `a` (`id`)',
    'for f in `ls *.log`; do gzip $f; done',
  ])('%j', expectWhole);

  const joined = (part, separator, minLength = 1, maxLength = 4) =>
    fc.array(part, { minLength, maxLength }).map((parts) => parts.join(separator));
  const of = (list) => fc.constantFrom(...list.split(' '));
  const inTurn = (...parts) => fc.tuple(...parts).map((values) => values.join(''));
  const stars = fc.integer({ min: 1, max: 8 }).map((count) => '*'.repeat(count));

  const name = of(
    'logs 张三 .ssh _old __pycache__ app_v2 $tmp #1 (x86) [id] ~bak * ** *.log app-* *.* *log* {a,b} tmp_',
  );
  const path = fc.oneof(
    inTurn(of('/ ./ ~/ **/'), joined(name, '/')),
    inTurn(of('C:\\ \\\\nas\\ .\\ App\\'), joined(name, '\\')),
  );
  const masked = fc.oneof(
    inTurn(of('138 6222 ab 尾号'), stars, of('1234 88 @example.com')),
    inTurn(of('张 李 欧'), stars, fc.constantFrom('', '三', '娜')),
  );
  const column = of('* t.* COUNT(*) a*b (a)*(b) `id` _id');
  const sql = inTurn(
    fc.constant('SELECT '),
    joined(column, ', '),
    fc.constantFrom(' FROM `orders`', " FROM t WHERE a<b AND c LIKE '%\\_x_%'", ' FROM t /* a */ WHERE a<>1 || b>2'),
  );
  const cron = inTurn(
    joined(of('* */5 0 1-5 1,15'), ' ', 5, 5),
    fc.constantFrom('', ' /opt/backup.sh >/dev/null 2>&1'),
  );
  const status = fc.integer({ min: 100, max: 599 }).map((code) => `${code}. Failed`);
  const globs = joined(of('*log* *缓存* *.bak tmp* _id_ du and'), ' ');
  const line = fc.oneof(globs, joined(path, ' '), joined(masked, ' 和 '), joined(masked, '，'), sql, cron, status);

  test('generated paths, globs, cron lines, SQL and masked numbers', async () => {
    await fc.assert(fc.property(joined(line, '\n', 1, 3), expectWhole), seeded);
  });

  test('any text that we put into a Markdown body ourselves', async () => {
    const sign = fc.constantFrom(...'a 磁 * ** _ ` ~~ [ ]( ) <b> </b> &amp; \\ # > - 1. |'.split(' '), ' ');
    await fc.assert(
      fc.property(
        joined(
          fc.string({ unit: sign }).map((text) => text.trim()),
          '\n',
        ),
        (text) => {
          expect(visible(toText(markdown(literalMarkdown(text))))).toBe(visible(text));
        },
      ),
      seeded,
    );
  });
});

test('a stack trace keeps its indentation', () => {
  const trace = '  File "app.py", line 3, in <module>\n    run()\nKeyError:  7';
  expect(toText(markdown(trace))).toBe(trace);
  expect(toHtml(markdown(trace))).toContain('white-space:pre-wrap');
});

test('words after an opening fence are kept, and a language is not', () => {
  expect(toText(markdown('```error: disk full\nat db1\n```\n```sh\ndf\n```'))).toBe('error: disk full\nat db1\n\ndf');
});

test.each([
  ['*a* _b_ **c** __d e__ ~~f~~.', '<em>a</em> <em>b</em> <strong>c</strong> <strong>d e</strong> <s>f</s>.'],
  ['***a*** **b *c***', '<em><strong>a</strong></em> <strong>b <em>c</em></strong>'],
  ['请**立即**处理，共**3 个**', '请<strong>立即</strong>处理，共<strong>3 个</strong>'],
  [
    '**Host:**db1 **3**/**10** **/var/log**',
    '<strong>Host:</strong>db1 <strong>3</strong>/<strong>10</strong> <strong>/',
  ],
  ['**138****1234** and **张*三**', '<strong>138****1234</strong> and <strong>张*三</strong>'],
  [String.raw`**Path** D:\logs\*.log`, String.raw`<strong>Path</strong> D:\logs\*.log`],
  ['[**a**](https://example.com) *see [b](https://example.com)*', '<strong>a</strong></a> <em>see <a'],
  [String.raw`\*not italic\*`, '<p>*not italic*</p>'],
  ['* a\n* * * * * run', '<ul><li>a<br>* * * * * run</li></ul>'],
  ['- a\n- * * * * * run', '<li>* * * * * run</li></ul>'],
  ['do *not* restart, it is *quite stuck*', 'do <em>not</em> restart, it is <em>quite stuck</em>'],
  ['the *primary* is down', 'the *<em>primary</em>* is down'],
  ['1. a\n1. b', '<ol><li>a</li><li>b</li></ol>'],
  ['# Disk\n> full\n\n---', '<h1>Disk</h1><blockquote><p>full</p></blockquote><hr>'],
  ['## Disk\n+ a &amp; b\n\n***\nUse\n===', '<ul><li>a &amp; b</li></ul><hr><h1>Use</h1>'],
  ['- a\n```diff\n- b\n+ c\n```', '<ul><li>a</li></ul><pre tabindex="0"><code>- b\n+ c\n</code></pre>'],
  ['~~~\n* * * * *\n~~~', '<code>* * * * *\n</code>'],
  ['<font color="info">ok</font>', 'color:#007a00'],
  ['运行`df -h`查看', '运行<code>df -h</code>查看'],
])('real markup goes on working: %j', (content, expected) => {
  expect(toHtml(markdown(content))).toContain(expected);
});

test.each(['wecom', 'wecomLegacy', 'slack', 'googleChat', 'clawbot'])(
  '%s, which has no escape, gets as code each word that it would change',
  (flavor) => {
    expect(write(flavor, markdown('find / -name *log* -o -name __init__.py'))).toBe(
      'find / -name `*log*` -o -name `__init__.py`',
    );
  },
);

const COMMAND = 'DAY=`date +%F`; rm /var/log/*/*_old_$DAY.log';

test.each(['wecom', 'slack', 'googleChat', 'clawbot'])('%s gets a block of code for a backtick', (flavor) => {
  expect(write(flavor, markdown('**down**'), { title: COMMAND })).toMatch(/^```\n(.*)\n```\n\n\*+down\*+$/);
  expect(write(flavor, markdown(COMMAND))).toBe(['```', COMMAND, '```'].join('\n'));
});

describe.each([
  ['a heading', '<h2>%</h2>'],
  ['a list', '<ul><li>%</li><li>b</li></ul>'],
  ['a quote', '<blockquote>%</blockquote>'],
  ['a cell', '<table><tr><th>Run</th><th>By</th></tr><tr><td>%</td><td>cron</td></tr></table>'],
  ['bold', 'run <b>%</b> now'],
  ['code', 'run <code>%</code> now'],
  ['a block of code', '<pre>%</pre>'],
  ["a link's label", 'see <a href="https://example.com/">%</a>'],
])('in %s', (_place, template) => {
  test.each([
    COMMAND,
    '```sh',
    '*log* __init__ ~~a~~',
    'a] b[0',
    'sort <in | uniq >out',
    'COUNT(*)',
    '>2*3',
    '#',
    '@everyone <@all> <!channel> <users/all> {{DATE(x)}}',
    '00:ab:cd:100:2f',
  ])('%j keeps every character', (text) => {
    const body = html(template.replace('%', () => escapeHtml(text)));
    for (const flavor of flavors) expect(visible(shownBy(flavor, body)), flavor).toContain(visible(text));
  });
});
