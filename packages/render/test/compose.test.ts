import * as fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { describe, expect, test } from 'vitest';
import { escapeText, measure, parseBody, toText } from '../src/index.ts';
import { sizeOf } from '../src/tree.ts';
import { flavors, fullUrl, html, markdown, seeded, sources, text, write } from './support.ts';

const table = '| Host | Used |\n|-|-|\n| db1 | 91% |\n';

describe('flavors', () => {
  const body = markdown(`**db1** is [full](https://example.com/d)\nrun \`df\`\n\n${table}`);

  test.each([
    ['text', 'Disk\n\ndb1 is full (https://example.com/d)\nrun df\n\nHost: db1, Used: 91%'],
    ['markdown', '### Disk\n\n**db1** is [full](https://example.com/d)  \nrun `df`\n\nHost: db1, Used: 91%'],
    ['dingtalk', '### Disk\n\n**db1** is [full](https://example.com/d)\n\nrun df\n\nHost: db1, Used: 91%'],
    [
      'feishu',
      '### Disk\n\n**db1** is [full](https://example.com/d)<br>run `df`\n\n| Host | Used |\n| --- | --- |\n| db1 | 91% |',
    ],
    [
      'telegram',
      '<b>Disk</b>\n\n<b>db1</b> is <a href="https://example.com/d">full</a>\nrun <code>df</code>\n\nHost: db1, Used: 91%',
    ],
    ['slack', '*Disk*\n\n*db1* is <https://example.com/d|full>\nrun `df`\n\nHost: db1, Used: 91%'],
    ['qq', '## Disk\n\n**db1** is [full](https://example.com/d)  \nrun df\n\nHost: db1, Used: 91%'],
  ])('%s', (flavor, expected) => {
    expect(write(flavor, body, { title: 'Disk' })).toBe(expected);
  });

  test('params and the jump link follow the body', () => {
    const message = { params: { host: 'db1', n: '3' }, url: 'https://example.com/j' };
    expect(write('discord', text('down'), message)).toBe('down\n\nhost: db1\nn: 3\n\n[Open](https://example.com/j)');
  });

  test.each(flavors)('%s keeps three lines apart', (flavor) => {
    expect(write(flavor, markdown('cpu ok\ndisk ok\ndb down')).split(/ *\n+|<br>/)).toEqual([
      'cpu ok',
      'disk ok',
      'db down',
    ]);
  });

  test.each(flavors)('%s leaves an ordinary alert as it is', (flavor) => {
    const alert = '[FIRING:2] disk_usage 91.5% (db-1) #42, count(*) = 3! C:\\logs ~5 min, ops@example.com';
    expect(write(flavor, text(alert))).toBe(alert);
  });

  test('Feishu gets no image and at most three tables', () => {
    const written = write('feishu', markdown(`![chart](https://example.com/c.png)\n\n${`${table}\n`.repeat(5)}`));
    expect(written).toMatch(/^\[chart\]\(https/);
    expect(written.match(/\| Host/g)).toHaveLength(3);
    expect(written.match(/Host: db1/g)).toHaveLength(2);
  });

  test('code cannot close its own fence', () => {
    const code = html('<pre>a\n```\nb</pre>');
    expect(write('markdown', code)).toBe('````\na\n```\nb\n````');
    expect(write('googleChat', code).match(/```/g)).toHaveLength(2);
  });

  test('plain text keeps powers, lists, quotes and layout tables readable', () => {
    expect(toText(html('10<sup>3</sup>'))).toBe('10^3');
    expect(toText(markdown('3. a\n   - b\n4. c\n\n> d'))).toBe('3. a\n   • b\n4. c\n\n> d');
    expect(toText(html('<table><tr><td><h1>Bill</h1><table><tr><td>Total<td>9</table></table>'))).toBe(
      'Bill\n\nTotal | 9',
    );
  });

  test('any plain text reads the same after a CommonMark renderer', async () => {
    const reader = new MarkdownIt({ html: true });
    const signs = fc.constantFrom(
      ...'a 磁 * _ ` ~ [ ] ( ) < > & \\ # ! : = amp; --- <b> - + 7. 2) |'.split(' '),
      ' ',
      '\n',
    );
    const visible = (value) => value.replace(/\s/g, '');
    await fc.assert(
      fc.property(fc.string({ unit: signs, maxLength: 20, size: 'max' }), (content) => {
        const shown = toText(html(reader.render(write('markdown', text(content)))));
        expect(visible(shown)).toBe(visible(content));
      }),
      { ...seeded, numRuns: 3000 },
    );
  });
});

describe('mentions', () => {
  const outsideCode = (written) => written.replace(/<(code|pre)>[^]*?<\/\1>/g, ' ').replace(/<[^>]*>/g, '');
  const withoutUrls = (written) => written.replace(/https:\/\/\S*/g, '');
  const isLive = {
    feishu: (written) => /<at\b/i.test(written),
    feishuText: (written) => /<at\b/i.test(written),
    wecom: (written) => written.includes('<@'),
    wecomLegacy: (written) => written.includes('<@'),
    wecomText: (written) => written.includes('<@'),
    slack: (written) => /<[!@]/.test(written),
    qq: (written) => /<@|<qqbot-|@everyone/.test(written),
    telegram: (written) => /(?<!\w)@\w/.test(withoutUrls(outsideCode(written))),
    telegramText: (written) => /(?<!\w)@\w/.test(withoutUrls(written)),
  };
  const mentions = '<at user_id="all">x</at> <!channel> @everyone <@all>';

  test.each(Object.keys(isLive))('%s shows them as text', (flavor) => {
    const split = html('&lt;<span>at</span> id=all> &lt;<u></u>@all> @<span>everyone</span> &#60;!channel>');
    for (const body of [markdown(mentions), markdown(`\`${mentions}\``), markdown(`\`\`\`\n${mentions}`), split]) {
      const written = write(flavor, body, { title: mentions, params: { [mentions]: mentions } });
      expect(written).not.toSatisfy(isLive[flavor]);
      expect(written.match(/everyone/g)).toHaveLength(4);
    }
    expect(escapeText(mentions, flavor)).not.toSatisfy(isLive[flavor]);
  });

  test('no body, cut anywhere, mentions anyone', async () => {
    await fc.assert(
      fc.property(sources, fc.integer({ min: 80, max: 900 }), (source, max) => {
        const body = parseBody(source);
        for (const flavor in isLive) expect(write(flavor, body, { max })).not.toSatisfy(isLive[flavor]);
      }),
      seeded,
    );
  });
});

describe('fitting', () => {
  const giants = {
    paragraph: '磁盘告警'.repeat(1250),
    table: table + '| db2 | 磁盘 |\n'.repeat(2000),
    code: `\`\`\`\n${'if (a < b) run();\n'.repeat(2000)}`,
    list: '- **db** [down](https://example.com/d)\n'.repeat(1000),
    images: '![](https://example.com/c.png)\n'.repeat(1000),
    address: `https://example.com/${'x'.repeat(9000)}`,
  };

  test.each(Object.entries(giants))('one giant %s fills the room and links to the rest', (_name, content) => {
    const body = markdown(content);
    for (const flavor of flavors) {
      const written = write(flavor, body, { title: '告警', url: 'https://example.com/j', max: 4096 });
      expect(Buffer.byteLength(written)).toBeLessThanOrEqual(4096);
      expect(Buffer.byteLength(written)).toBeGreaterThan(4000);
      expect(written).toContain('https://example.com/j');
      expect(written.split('\n').at(-1)).toContain(fullUrl);
    }
  });

  const unbroken = { 'line of Chinese': '磁盘告警'.repeat(10_000), 'line of JSON': '{"a":[1,2]},'.repeat(4000) };

  test.each([...Object.entries(giants).slice(1, 5), ...Object.entries(unbroken)])(
    'a small channel leaves most of a giant %s unparsed',
    (_name, content) => {
      const body = markdown(content);
      write('wecom', body, { max: 4096 });
      expect(sizeOf(body.opening(0).nodes)).toBeLessThan(sizeOf(body.nodes) / 3);
    },
  );

  test('a body that is parsed in part is written as if it were parsed whole', async () => {
    const blocks = fc.constantFrom(
      `${table}${'| db2 | **磁盘** |\n'.repeat(60)}`,
      `<section><table>${'<tr><td>db1</td><td>91%</td></tr>'.repeat(60)}</table></section>`,
      `<pre>\n${'**a**\n\n'.repeat(200)}</pre>`,
      `<style>\n${'p { color: red }\n\n'.repeat(90)}</style>`,
      `<!--\n${'hidden\n\n'.repeat(200)}-->`,
      `<img\nalt="chart"\nsrc="data:image/png;base64,${'A'.repeat(2000)}"\nwidth="9">`,
      `~~~\n${'# step\n'.repeat(200)}~~~`,
      'See [the graph][g] and *act*. '.repeat(60),
      '- one\n  - two\n'.repeat(50),
    );
    const bodies = fc.record({
      content: fc.array(blocks, { minLength: 4 }).map((all) => `${all.join('\n\n')}\n\n[g]: https://example.com/g`),
      contentType: fc.constantFrom('markdown', 'html', 'text'),
    });
    await fc.assert(
      fc.property(bodies, fc.constantFrom(...flavors), fc.integer({ min: 200, max: 3000 }), (source, flavor, max) => {
        const whole = parseBody(source);
        expect(whole.opening(Infinity).isWhole).toBe(true);
        expect(write(flavor, parseBody(source), { max })).toBe(write(flavor, whole, { max }));
      }),
      { ...seeded, numRuns: 80 },
    );
  });

  test('a long address in a line without spaces is parsed to its end', () => {
    const body = markdown(`${'磁'.repeat(20)}![图](data:image/png;base64,${'A'.repeat(5000)})${'告'.repeat(5000)}`);
    expect(write('text', body, { max: 500 })).toMatch(/^磁+图告+…/);
  });

  test('targets that share a body each get their own title, params and links', () => {
    const body = markdown(giants.table);
    for (const name of ['a', 'b']) {
      expect(write('wecom', body, { max: 500, url: `https://example.com/${name}` })).toContain(`.com/${name})`);
      expect(write('wecom', body, { max: 500, title: name })).toContain(`### ${name}`);
      expect(write('wecom', body, { params: { name } })).toContain(`name: ${name}`);
    }
  });

  test('a message that fits exactly is whole', () => {
    expect(write('text', text('磁'.repeat(100)), { max: 300 })).toBe('磁'.repeat(100));
    expect(write('text', text('磁'.repeat(100)), { max: 299 })).toContain(fullUrl);
  });

  test('the cut splits no emoji and closes the fence', () => {
    const body = markdown(`\`\`\`\n${'👩‍💻'.repeat(100)}`);
    for (let max = 100; max < 130; max++)
      expect(write('wecom', body, { max })).toMatch(/^```\n(?:👩‍💻)+…\n```\n\n\[Full message\]/u);
  });

  test('a long jump link gives way to the text', () => {
    const written = write('text', text('db down'), { max: 200, url: `https://example.com/${'x'.repeat(500)}` });
    expect(written).toBe(`db down\n\nFull message: ${fullUrl}`);
  });

  test('without links there is no address anywhere', () => {
    const body = markdown(
      `[log](https://example.com/l) ![chart](https://example.com/c) \`http://example.com\` www.example.com ${'x'.repeat(500)}`,
    );
    const written = write('qq', body, {
      links: false,
      max: 200,
      title: 'https://example.com',
      url: 'https://example.com/j',
    });
    expect(written).not.toMatch(/http|example/);
    expect(written).toMatch(/log chart.*x…$/);
  });

  test('any message is within any limit', async () => {
    const units = fc.constantFrom('characters', 'utf16', 'bytes', 'jsonBytes');
    const extras = fc.record({
      title: fc.string({ unit: fc.constantFrom('告', '👩‍💻', '*', '\n') }),
      url: fc.option(fc.webUrl()),
      params: fc.dictionary(fc.string(), fc.string()),
      links: fc.boolean(),
    });
    await fc.assert(
      fc.property(
        sources,
        fc.constantFrom(...flavors),
        fc.nat(500),
        units,
        extras,
        (source, flavor, max, unit, rest) => {
          const written = write(flavor, parseBody(source), { max, unit, ...rest });
          expect(measure(written, unit)).toBeLessThanOrEqual(max);
          expect(written.isWellFormed()).toBe(true);
          expect(written.replaceAll('👩‍💻', '')).not.toContain('👩');
        },
      ),
      seeded,
    );
  });

  test("Telegram's tags are always its own, balanced and properly nested", async () => {
    await fc.assert(
      fc.property(sources, fc.integer({ min: 80, max: 900 }), (source, max) => {
        const open: string[] = [];
        const rest = write('telegram', parseBody(source), { max }).replace(
          /<(\/?)(b|i|s|a|code|pre|blockquote)(?: href="https:[^"<>]*")?>/g,
          (_tag, slash, name) => {
            if (slash) expect(open.pop()).toBe(name);
            else {
              expect(open).not.toContain(name);
              open.push(name);
            }
            return '';
          },
        );
        expect(open).toEqual([]);
        expect(rest).not.toMatch(/[<>]|&(?!lt;|gt;|amp;)/);
      }),
      seeded,
    );
  });
});
