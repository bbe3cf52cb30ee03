import { startExport } from '@multipush/contract/export';
import { useApi } from '../api/context.ts';
import { useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
import { defineWords } from '../i18n/words.ts';

const useExportWords = defineWords('export', {
  en: {
    label: 'Export your data',
    hint: 'Your browser downloads one .tar.gz archive of your messages, files, delivery results and set-up. Tokens, keys, passwords and webhook addresses are left out.',
    teamLabel: "Export the team's data",
    teamHint:
      "Your browser downloads one .tar.gz archive of the team's messages, files, delivery results, members, rota and set-up. Tokens, invite codes and webhook addresses are left out.",
    download: 'Download',
  },
  zh: {
    label: '导出数据',
    hint: '浏览器会下载一个 .tar.gz 压缩包，包含你的消息、文件、投递结果和设置，不含令牌、密钥、密码和 Webhook 地址。',
    teamLabel: '导出团队数据',
    teamHint:
      '浏览器会下载一个 .tar.gz 压缩包，包含团队的消息、文件、投递结果、成员、值班表和设置，不含令牌、邀请码和 Webhook 地址。',
    download: '下载',
  },
});

/** Says what the archive holds, and then has `download` fetch it from a short-lived link. */
export function useExport(download: (url: string) => unknown) {
  const t = useExportWords();
  const api = useApi();
  const tell = useOutcome();
  const [label, message] = api.teamId ? [t('teamLabel'), t('teamHint')] : [t('label'), t('hint')];
  return {
    label,
    start: async () => {
      if (await confirm({ title: label, message, confirmLabel: t('download') }))
        tell(api.call(startExport).then(({ url }) => download(url)));
    },
  };
}
