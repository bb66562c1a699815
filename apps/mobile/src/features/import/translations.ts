import { defineTranslations } from '@/i18n';

export const importTranslations = defineTranslations('import', {
  en: {
    title: 'Import',
    heading: 'Import e-invoices',
    formats:
      'PDF, OFD, XML, ZIP or images, up to {{megabytes}} MB each. Originals are archived unchanged.',
    chooseFiles: 'Choose files',
    targetFolder: 'Into {{name}}',
    noSharedFile: 'No file was shared. Download the invoice first, then share its file.',
    otherApps: 'From other apps',
    sources: {
      mail: { title: 'Mail', steps: 'Open the attachment, tap Share, then choose Shipiao.' },
      wechat: {
        title: 'WeChat',
        steps:
          'Open the invoice file from your cards or a chat, tap ···, then open it with Shipiao.',
      },
      alipay: {
        title: 'Alipay',
        steps:
          'Open the invoice in the invoice manager, then share its file to Shipiao or send it to your collection mailbox.',
      },
    },
  },
  zh: {
    title: '导入',
    heading: '导入电子发票',
    formats: '支持 PDF、OFD、XML、ZIP 和图片，单个文件不超过 {{megabytes}} MB，原件原样归档。',
    chooseFiles: '选择文件',
    targetFolder: '存入“{{name}}”',
    noSharedFile: '分享的内容中没有文件，请先下载发票，再分享发票文件。',
    otherApps: '从其他应用导入',
    sources: {
      mail: { title: '邮件', steps: '打开附件，点“分享”，选择拾票。' },
      wechat: { title: '微信', steps: '在卡包或聊天中打开发票文件，点“···”，选择用拾票打开。' },
      alipay: {
        title: '支付宝',
        steps: '在发票管家中打开发票，将文件分享到拾票，或发送到您的收票邮箱。',
      },
    },
  },
});
