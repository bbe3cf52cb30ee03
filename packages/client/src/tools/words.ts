import { defineWords } from '../i18n/words.ts';

export const useToolWords = defineWords('tools', {
  en: {
    title: 'Connect a tool',
    examples: 'Grafana, Uptime Kuma, GitHub and more',
    search: 'Search tools',
    noMatch: 'No such tool here',
    noMatchHint: 'Look for a service that it can send to, such as Slack, Gotify or a JSON webhook.',
    allTools: 'All tools',
    copy: 'Copy {{label}}',
    copyHint: 'Copy includes the whole token “{{name}}”.',
    waiting: 'Waiting for its first message…',
    arrived: 'Received: {{title}}',
    refused: 'A request came, and was refused: {{cause}}',
    view: 'View',
  },
  zh: {
    title: '接入工具',
    examples: 'Grafana、Uptime Kuma、青龙面板等',
    search: '搜索工具',
    noMatch: '没有找到这个工具',
    noMatchHint: '可以搜索它支持发送到的服务，例如钉钉、Gotify 或 JSON Webhook。',
    allTools: '全部工具',
    copy: '复制“{{label}}”',
    copyHint: '复制的内容包含完整的令牌“{{name}}”。',
    waiting: '正在等待它的第一条消息…',
    arrived: '已收到：{{title}}',
    refused: '收到了请求，但被拒绝：{{cause}}',
    view: '查看',
  },
});
