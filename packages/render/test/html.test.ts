import * as fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { describe, expect, test } from 'vitest';
import { escapeHtml, parseBody, readFrameMessage, toEmailHtml, toHtml, toText } from '../src/index.ts';
import { html, markdown, seeded, sources, text } from './support.ts';

describe('ordinary alerts', () => {
  test('a newline is a line break', () => {
    const body = markdown('cpu ok\r\ndisk ok\ndb down');
    expect(toHtml(body)).toContain('cpu ok<br>disk ok<br>db down');
    expect(toEmailHtml(body)).toContain('cpu ok<br>disk ok<br>db down');
    expect(toEmailHtml(text('cpu ok\ndisk ok'))).toContain('white-space:pre-wrap;">cpu ok\ndisk ok');
  });

  test.each([
    'load<5 in <module> List<String> done',
    'Map<S, T> Vec<U> List<Object> Promise<Table>',
    'if a<b and c>d',
    'File "<input>", line 1',
    'usage: cp <source> <label>',
    'blocked a <script> tag in the comment',
    '<?xml version="1.0"?> <!-- left open',
    'app/__init__.py',
    '2*3*4',
    String.raw`C:\Users\.ssh \\nas\share\_old`,
    '/list?page=1&region=2',
    '[ERROR]: timeout',
    'handlers[0](event)',
    '<constructor> <toString>',
  ])('every character of %s stays visible', (content) => {
    for (const parse of [markdown, html, text]) expect(toText(parse(content))).toBe(content);
  });

  test('terminal colour codes and NUL bytes are removed', () => {
    expect(toText(text('\x1b[1;31mFAIL\x1b[0m a\0b'))).toBe('FAIL ab');
  });

  test('addresses become links and file names do not', () => {
    for (const parse of [markdown, text]) {
      expect(toHtml(parse('main.py failed: https://example.com/a_b_c')).match(/href="[^"]*"/g)).toEqual([
        'href="https://example.com/a_b_c"',
      ]);
    }
  });

  test('an address ends at Chinese punctuation', () => {
    for (const parse of [markdown, text])
      expect(toHtml(parse('详情：https://example.com/a，请处理。'))).toContain('href="https://example.com/a"');
  });

  test('bold works beside Chinese punctuation', () => {
    expect(toHtml(markdown('**注意：**磁盘已满'))).toContain('<strong>注意：</strong>磁盘已满');
  });

  test('a task list shows its boxes', () => {
    expect(toText(markdown('- [x] paged\n- [ ] fixed'))).toBe('• ☑ paged\n• ☐ fixed');
  });

  test('a table row keeps cells beyond the last column', () => {
    expect(toText(markdown('| Job | Command |\n|-|-|\n| find | `ps aux | grep db` |'))).toBe(
      'Job: find, Command: ps aux | grep db',
    );
  });
});

describe('Markdown mixed with HTML', () => {
  test('Markdown goes on right after a line of HTML', () => {
    expect(toHtml(markdown('<h3>Disk</h3>\n**91%**\ndb1'))).toContain(
      '<h3>Disk</h3><p><strong>91%</strong><br>db1</p>',
    );
  });

  test('Markdown works inside a styled block', () => {
    expect(toHtml(markdown('<div style="padding:8px">\n# Disk\n- db1\n</div>'))).toContain(
      '<div style="padding:8px;"><h1>Disk</h1><ul><li>db1</li></ul></div>',
    );
  });

  test('indented HTML is neither code nor full of line breaks', () => {
    const content = '<table>\n    <tr>\n        <td>a</td>\n\n        <td>b</td>\n    </tr>\n</table>';
    expect(toHtml(markdown(content))).toContain('<table><tbody><tr><td>a</td><td>b</td></tr></tbody></table>');
  });

  test('a <br> at the end of a line breaks it once', () => {
    expect(toText(markdown('a<br>\nb'))).toBe('a\nb');
  });

  test('<pre> is left as written', () => {
    expect(toText(markdown('<pre>\n**a**\n\n  # b\n</pre>\nafter'))).toBe('**a**\n\n  # b\n\nafter');
  });

  test('a whole page shows only its content', () => {
    const page =
      '<!DOCTYPE html>\n<html><head><title>T</title>\n<style>\np { color: red }\n\na {}\n</style></head>\n<body><p>Hello</p></body></html>';
    for (const parse of [markdown, html]) expect(toText(parse(page))).toBe('Hello');
  });

  test('harmless styles stay and the rest go', () => {
    const style = `font-family:"Fira Sans";position:fixed;margin:-9px;border:1px solid rgb(0,0,0);height:100vh;list-style:url(x)`;
    expect(toHtml(html(`<p style='${style}'>a</p>`))).toContain(
      '<p style="font-family:&quot;Fira Sans&quot;;border:1px solid rgb(0,0,0);">',
    );
  });

  test('a broken style costs no text', () => {
    expect(toText(html('<p style="color red">db down</p>'))).toBe('db down');
  });

  test('images load lazily and send no referrer', () => {
    expect(toHtml(markdown('![chart](https://example.com/c.png)'))).toContain(
      'loading="lazy" referrerpolicy="no-referrer"',
    );
  });

  test('mail needs no style sheet', () => {
    expect(toEmailHtml(markdown('| a |\n|-|\n| 1 |'))).toMatch(/<td style="[^"]*border:1px solid #/);
  });
});

describe('worst cases', () => {
  test.each(['>', '- ', '<div>', '<b>', '<table><tr><td>', '<ul><li>', '[', '*a '])(
    'text after thousands of %s survives',
    (opener) => {
      const body = markdown(`${opener.repeat(3000)}needle`);
      expect(toHtml(body)).toContain('needle');
      expect(toText(body)).toContain('needle');
    },
  );

  const longUrl = `https://example.com/${'x'.repeat(2000)}`;
  test.each([
    ['a sparse table', `${'|h'.repeat(500)}\n${'|-'.repeat(500)}\n${'x\n'.repeat(1000)}`],
    ['a long heading over many rows', `|${'h'.repeat(2000)}|\n|-|\n${'|x|\n'.repeat(1000)}`],
    ['a long link over many lines', `<a href="${longUrl}">${'<b>a</b>b<br>'.repeat(500)}</a>`],
    ['a long link used many times', `[a]: ${longUrl}\n\n${'[a] '.repeat(1000)}`],
  ])('%s does not multiply in size', (_name, content) => {
    const body = markdown(content);
    expect(toHtml(body).length).toBeLessThan(20 * content.length);
    expect(toText(body).length).toBeLessThan(20 * content.length);
  });
});

describe('any body', () => {
  test('becomes HTML with nothing that runs, submits, loads by CSS or leaves the flow', async () => {
    const check = (name, attributes) => {
      expect(name).toMatch(
        /^(?:a|blockquote|br|caption|code|d[dlt]|details|div|em|h[1-6r]|img|li|[ou]l|p|pre|rt|ruby|s|span|strong|summary|table|tbody|thead|t[dhr])$/,
      );
      expect(Object.keys(attributes).join(' ')).not.toMatch(/\bon|srcdoc/);
      expect(attributes.href ?? attributes.src ?? 'https://').toMatch(/^https:\/\//);
      expect(attributes.style ?? '').not.toMatch(/url|position/);
    };
    await fc.assert(
      fc.property(sources, (source) => {
        for (const render of [toHtml, toEmailHtml]) new Parser({ onopentag: check }).end(render(parseBody(source)));
      }),
      seeded,
    );
  });

  test('keeps its text and tags when sanitised again', async () => {
    const essence = (output) => output.replace(/<\/?div[^>]*>| (?:style|class)="[^"]*"/g, '').replace(/\s/g, '');
    await fc.assert(
      fc.property(sources, (source) => {
        const once = toHtml(parseBody(source));
        expect(essence(toHtml(html(once)))).toBe(essence(once));
      }),
      seeded,
    );
  });
});

test('escapeHtml is safe inside either quote', () => {
  expect(escapeHtml(`<a b="c" d='&'>`)).toBe('&lt;a b=&quot;c&quot; d=&#39;&amp;&#39;&gt;');
});

test('readFrameMessage accepts only heights, and safe links and pictures', () => {
  expect(readFrameMessage('{"type":"height","height":120}')).toEqual({ type: 'height', height: 120 });
  expect(readFrameMessage('{"type":"link","url":"https://example.com"}')).toEqual({
    type: 'link',
    url: 'https://example.com',
  });
  for (const data of [
    undefined,
    {},
    '{',
    'null',
    '7',
    '{"type":"height","height":"1"}',
    '{"type":"link","url":"javascript:run()"}',
    '{"type":"picture","url":"javascript:run()","alt":""}',
  ]) {
    expect(readFrameMessage(data)).toBeNull();
  }
});

test.each([
  '[WARN] [see [db-1]](https://example.com/a) [done',
  '[WARN] [see][graph]\n\n[graph]: https://example.com/a',
])('a link among plain brackets is still a link: %j', (content) => {
  expect(toHtml(parseBody({ content, contentType: 'markdown' }))).toMatch(
    /\[WARN\] <a href="https:\/\/example.com\/a"[^>]*>see/,
  );
});

test('a page that Markdown quotes keeps its title, which may be all that it says', () => {
  const content = 'Got: <html><head><title>503 Maintenance</title></head><body><p>Sorry</p></body></html>';
  expect(toText(parseBody({ content, contentType: 'markdown' }))).toBe('Got: <title>503 Maintenance</title>\n\nSorry');
});
