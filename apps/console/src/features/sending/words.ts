import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-sending', {
  en: {
    pick: 'Select a send',
    pickHint: 'See what became of it on each channel, attempt by attempt.',
    curl: 'The same send with curl',
    curlHint: 'The command shows here once there is a message and every field is valid.',
    curlLacksFiles: 'This leaves out the files. To attach them, send a form:\n-F title=… -F file=@PATH',
  },
  zh: {
    pick: '选择一条发送记录',
    pickHint: '查看它在每个渠道的结果和每一次尝试。',
    curl: '对应的 curl 命令',
    curlHint: '填好消息且各字段无误后，这里会显示对应的命令。',
    curlLacksFiles: '此命令不含文件。如需附带文件，请改用表单发送：\n-F title=… -F file=@路径',
  },
});
