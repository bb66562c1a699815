import { defineTranslations } from '@/i18n';

export const inboxTranslations = defineTranslations('inbox', {
  en: {
    mailbox: 'Collection mailbox',
    instructions:
      'Give this address to sellers, or forward mail with PDF, OFD, XML or ZIP invoices.',
    copied: 'Address copied',
    recentMail: 'Recent mail',
    skippedCount_one: '{{count}} message needs a look',
    skippedCount_other: '{{count}} messages need a look',
    noMail: 'No mail yet',
    noMailMessage: 'Mail sent to your collection mailbox is listed here.',
    unknownSender: 'Unknown sender',
    results: {
      imported: 'Imported',
      no_invoice: 'No invoice',
      repeated: 'Nothing new',
      rejected: 'Rejected',
    },
    noFiles: 'It held no attachment or link to a file. Download the invoice and import it.',
    addAnyway: 'Add anyway',
  },
  zh: {
    mailbox: '收票邮箱',
    instructions: '开票时填写这个邮箱，或转发带 PDF、OFD、XML、ZIP 发票的邮件。',
    copied: '已复制邮箱地址',
    recentMail: '最近邮件',
    skippedCount_other: '{{count}} 封邮件需要查看',
    noMail: '还没有邮件',
    noMailMessage: '发到收票邮箱的邮件会显示在这里。',
    unknownSender: '未知发件人',
    results: {
      imported: '已导入',
      no_invoice: '没有发票',
      repeated: '没有新发票',
      rejected: '已拒收',
    },
    noFiles: '邮件里没有附件或文件链接，请下载发票后导入。',
    addAnyway: '仍要添加',
  },
});
