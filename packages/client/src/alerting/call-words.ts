import { defineWords } from '../i18n/words.ts';

/** The kinds of call are keys here. */
export const useCallWords = defineWords('heartbeatCalls', {
  en: {
    history: 'History',
    historyHint: 'The last {{most}} calls are kept.',
    showAll: 'Show all {{total}} calls',
    success: 'Succeeded',
    failure: 'Reported a failure',
    exited: 'Exit status {{status}}',
    start: 'Started',
    log: 'Log',
    copyOutput: 'Copy output',

    durations: 'Run time',
    median: 'Median {{duration}}',
    longest: 'Longest {{duration}}',
    milliseconds: '{{ms}} ms',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min {{seconds}} s',
    hours: '{{hours}} h {{minutes}} min',
  },
  zh: {
    history: '上报记录',
    historyHint: '保留最近 {{most}} 次上报。',
    showAll: '查看全部 {{total}} 条',
    success: '运行成功',
    failure: '运行失败',
    exited: '退出码 {{status}}',
    start: '开始运行',
    log: '日志',
    copyOutput: '复制输出',

    durations: '运行耗时',
    median: '中位数 {{duration}}',
    longest: '最长 {{duration}}',
    milliseconds: '{{ms}} 毫秒',
    seconds: '{{seconds}} 秒',
    minutes: '{{minutes}} 分 {{seconds}} 秒',
    hours: '{{hours}} 小时 {{minutes}} 分',
  },
});
