import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-inbox', {
  en: {
    pick: 'Select a message',
    keys: 'Keyboard shortcuts',
    move: 'move',
    find: 'search',
    allKeys: 'all keys',
    older: 'Next message',
    newer: 'Previous message',
    search: 'Search',
    link: 'Open its link',
    remove: 'Delete it',
    close: 'Close it',
    readAll: 'Mark all read',
    help: 'Show these keys',
  },
  zh: {
    pick: '选择一条消息',
    keys: '键盘快捷键',
    move: '切换',
    find: '搜索',
    allKeys: '全部快捷键',
    older: '下一条消息',
    newer: '上一条消息',
    search: '搜索',
    link: '打开消息的链接',
    remove: '删除消息',
    close: '关闭消息',
    readAll: '全部已读',
    help: '显示快捷键',
  },
});
