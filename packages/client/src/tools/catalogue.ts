// What to paste into each tool. It is loaded only when someone opens Connect a tool.
import type { Localized } from '@multipush/contract/text';

export interface Connection {
  /** The server's, without a trailing slash. */
  url: string;
  token: string;
  mailInPort: number | null;
}

export interface Tool {
  id: string;
  name: Localized;
  /** Other tools that are set up in the same way. */
  also?: Localized;
  /** Where in the tool its settings go. */
  steps: Localized;
  /** By what the tool calls them. Gives nothing where this server cannot take the tool. */
  settings: (connection: Connection) => [label: string | Localized, value: string][] | undefined;
}

const named = (en: string, zh = en) => ({ en, zh });

const WEBHOOK_URL = named('Webhook URL', 'Webhook 地址');
const SERVER = named('Server', '服务器');
const TOKEN = named('Token', '令牌');

const isSecure = (url: string) => url.startsWith('https:');
const withoutScheme = (url: string) => url.replace(/^https?:\/\//, '');
const hostOf = (url: string) => withoutScheme(url).replace(/(:\d+)?(\/.*)?$/, '');

const monitoring: Tool[] = [
  {
    id: 'alertmanager',
    name: named('Alertmanager'),
    also: named('Prometheus'),
    steps: {
      en: 'Add this receiver, name it in a route, and reload Alertmanager.',
      zh: '添加这个 receiver，在 route 中引用它，然后重新加载 Alertmanager。',
    },
    settings: ({ url, token }) => [
      [
        'alertmanager.yml',
        `receivers:
  - name: multipush
    webhook_configs:
      - url: ${url}/hooks/alertmanager/${token}
        send_resolved: true`,
      ],
    ],
  },
  {
    id: 'grafana',
    name: named('Grafana'),
    steps: {
      en: 'Under Alerting > Contact points, add one with the Webhook integration, and press Test.',
      zh: '在 警报 > 联络点 中添加一个，集成选择 Webhook，然后点“测试”。',
    },
    settings: ({ url, token }) => [['URL', `${url}/hooks/grafana/${token}`]],
  },
  {
    id: 'uptime-kuma',
    name: named('Uptime Kuma'),
    steps: {
      en: 'Under Settings > Notifications, set up a Webhook with the application/json body, and press Test.',
      zh: '在 设置 > 通知 中添加 Webhook，请求体选择 application/json，然后点“测试”。',
    },
    settings: ({ url, token }) => [['Post URL', `${url}/hooks/uptime-kuma/${token}`]],
  },
];

const code: Tool[] = [
  {
    id: 'github',
    name: named('GitHub'),
    also: named('Gitea, Forgejo', 'Gitea、Forgejo'),
    steps: {
      en: "Under the repository's Settings > Webhooks, add one and choose its events. It needs no secret.",
      zh: '在仓库的 Settings > Webhooks 中添加一个并选择事件，无需填写 Secret。',
    },
    settings: ({ url, token }) => [['Payload URL', `${url}/hooks/github/${token}`]],
  },
  {
    id: 'gitlab',
    name: named('GitLab'),
    steps: {
      en: "Under the project's Settings > Webhooks, add one, choose its events, and press Test.",
      zh: '在项目的 设置 > Webhooks 中添加一个，选择事件后点“测试”。',
    },
    settings: ({ url, token }) => [['URL', `${url}/hooks/json/${token}`]],
  },
  {
    id: 'apprise',
    name: named('Apprise'),
    also: named('changedetection.io, Healthchecks', 'changedetection.io、Healthchecks'),
    steps: { en: 'Add this wherever the tool takes Apprise URLs.', zh: '填到工具中填写 Apprise URL 的位置。' },
    settings: ({ url, token }) => [
      ['URL', `gotify${isSecure(url) ? 's' : ''}://${withoutScheme(url)}/gotify/${token}`],
    ],
  },
  {
    id: 'qinglong',
    name: named('Qinglong', '青龙面板'),
    steps: {
      en: 'Under System Settings > Notification Settings, choose Gotify, and save.',
      zh: '在 系统设置 > 通知设置 中选择 Gotify，填写后保存。',
    },
    settings: ({ url, token }) => [
      ['gotifyUrl', `${url}/gotify`],
      ['gotifyToken', token],
    ],
  },
  {
    id: 'acme',
    name: named('acme.sh'),
    steps: {
      en: 'Run this where acme.sh is installed. It sends a test.',
      zh: '在装有 acme.sh 的机器上运行，它会发送一条测试消息。',
    },
    settings: ({ url, token }) => [
      [
        named('Commands', '命令'),
        `export GOTIFY_URL='${url}/gotify'
export GOTIFY_TOKEN='${token}'
acme.sh --set-notify --notify-hook gotify`,
      ],
    ],
  },
];

const home: Tool[] = [
  {
    id: 'mail',
    name: named('Email', '邮件'),
    also: named('Synology, other NAS, cron, smartd, printers', '群晖等 NAS、cron、smartd、打印机'),
    steps: {
      en: "Enter these in the device's mail settings, with SSL off. If it insists on a login, give any name, and the token as the password.",
      zh: '填入设备的邮件设置，不要开启 SSL。若必须登录，用户名任意，密码填令牌。',
    },
    settings: ({ url, token, mailInPort }) =>
      mailInPort
        ? [
            [named('SMTP server', 'SMTP 服务器'), hostOf(url)],
            [named('Port', '端口'), String(mailInPort)],
            // Any domain will do, and the server's own may be an IP address, which no mail form takes.
            [
              named('Recipient', '收件人'),
              `${token}@${/\.[a-z]+$/i.test(hostOf(url)) ? hostOf(url) : 'multipush.invalid'}`,
            ],
          ]
        : undefined,
  },
  {
    id: 'home-assistant',
    name: named('Home Assistant'),
    steps: {
      en: 'Add this, restart Home Assistant, and call the action notify.multipush.',
      zh: '添加后重启 Home Assistant，再调用 notify.multipush 动作。',
    },
    settings: ({ url, token }) => [
      [
        'configuration.yaml',
        `notify:
  - name: multipush
    platform: rest
    resource: ${url}/api/send
    method: POST_JSON
    title_param_name: title
    message_param_name: content
    headers:
      Authorization: Bearer ${token}`,
      ],
    ],
  },
  {
    id: 'proxmox',
    name: named('Proxmox VE'),
    steps: {
      en: 'Under Datacenter > Notifications, add a Gotify target, press Test, and name it in a matcher.',
      zh: '在 数据中心 > 通知 中添加 Gotify 目标，点“测试”，再把它加入通知匹配器。',
    },
    settings: ({ url, token }) => [
      [named('Server URL', '服务器 URL'), `${url}/gotify`],
      [named('API Key', 'API 密钥'), token],
    ],
  },
  {
    id: 'watchtower',
    name: named('Watchtower'),
    also: named('shoutrrr'),
    steps: { en: "Set this in the container's environment.", zh: '把它设为容器的环境变量。' },
    settings: ({ url, token }) => [
      [
        'WATCHTOWER_NOTIFICATION_URL',
        `bark://:${token}@${withoutScheme(url)}/bark${isSecure(url) ? '' : '?scheme=http'}`,
      ],
    ],
  },
];

/** For whatever can already send to another service. */
const inPlaceOf = (id: string, name: Localized, settings: Tool['settings'], also?: Localized) => ({
  id,
  name,
  also,
  settings,
  steps: {
    en: `In your tool, choose ${name.en}, and give it this in place of ${name.en}'s own.`,
    zh: `在你的工具中选择“${name.zh}”，把原来的设置换成以下内容。`,
  },
});

const others: Tool[] = [
  inPlaceOf('pagerduty', named('PagerDuty'), ({ url, token }) => [
    ['Events API v2 URL', `${url}/pagerduty/v2/enqueue`],
    ['Routing key', token],
  ]),
  inPlaceOf('opsgenie', named('Opsgenie'), ({ url, token }) => [
    ['API URL', `${url}/opsgenie/`],
    [named('API URL in Grafana', 'Grafana 中的 API URL'), `${url}/opsgenie/v2/alerts`],
    ['API key', token],
  ]),
  inPlaceOf('dingtalk', named('DingTalk', '钉钉'), ({ url, token }) => [
    [WEBHOOK_URL, `${url}/dingtalk/robot/send?access_token=${token}`],
  ]),
  inPlaceOf('wecom', named('WeCom', '企业微信'), ({ url, token }) => [
    [WEBHOOK_URL, `${url}/wecom/cgi-bin/webhook/send?key=${token}`],
  ]),
  inPlaceOf(
    'feishu',
    named('Feishu', '飞书'),
    ({ url, token }) => [[WEBHOOK_URL, `${url}/feishu/open-apis/bot/v2/hook/${token}`]],
    named('Lark'),
  ),
  inPlaceOf('slack', named('Slack'), ({ url, token }) => [[WEBHOOK_URL, `${url}/slack/${token}`]], named('Mattermost')),
  inPlaceOf('discord', named('Discord'), ({ url, token }) => [[WEBHOOK_URL, `${url}/discord/api/webhooks/1/${token}`]]),
  inPlaceOf('ntfy', named('ntfy'), ({ url, token }) => [
    [SERVER, `${url}/ntfy`],
    [named('Topic', '主题'), token],
  ]),
  inPlaceOf('gotify', named('Gotify'), ({ url, token }) => [
    [SERVER, `${url}/gotify`],
    [TOKEN, token],
  ]),
  inPlaceOf('bark', named('Bark'), ({ url, token }) => [['URL', `${url}/bark/${token}`]]),
  inPlaceOf('pushplus', named('PushPlus'), ({ url, token }) => [
    ['URL', `${url}/pushplus/send`],
    [TOKEN, token],
  ]),
  inPlaceOf('serverchan', named('ServerChan', 'Server 酱'), ({ url, token }) => [
    ['URL', `${url}/serverchan/${token}.send`],
  ]),
  {
    id: 'json',
    name: named('Any JSON webhook', '任意 JSON Webhook'),
    steps: {
      en: 'Whatever JSON the tool posts here becomes a message.',
      zh: '工具向这个地址 POST 的任何 JSON 都会成为一条消息。',
    },
    settings: ({ url, token }) => [[WEBHOOK_URL, `${url}/hooks/json/${token}`]],
  },
];

export const catalogue = [
  { name: named('Monitoring', '监控'), tools: monitoring },
  { name: named('Code and scripts', '代码与脚本'), tools: code },
  { name: named('Servers and devices', '服务器与设备'), tools: home },
  { name: named('Anything that can send to…', '能发送到以下服务的任何工具'), tools: others },
];
