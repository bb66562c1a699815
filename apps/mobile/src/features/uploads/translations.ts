import { defineTranslations } from '@/i18n';

export const uploadTranslations = defineTranslations('uploads', {
  en: {
    queued: 'In the queue',
    waitingForNetwork: 'Waiting for network',
    waitingForServer: 'Server busy, retrying shortly',
    uploading: 'Uploading',
    recognizing: 'Recognising',
    fileUnreadable: 'This file can no longer be read on this device. Add it again.',
    addAnyway: 'Add anyway',
    removeTitle: 'Remove this photo?',
    removeMessage: 'It has not been uploaded and is not in your gallery.',
    skippedFiles_one: '{{count}} file in {{fileName}} is damaged or locked and was skipped.',
    skippedFiles_other: '{{count}} files in {{fileName}} are damaged or locked and were skipped.',
    notStored_one: 'A file could not be saved on this device. Free up some space and try again.',
    notStored_other:
      '{{count}} files could not be saved on this device. Free up some space and try again.',
  },
  zh: {
    queued: '排队中',
    waitingForNetwork: '等待网络',
    waitingForServer: '服务器繁忙，稍后自动重试',
    uploading: '上传中',
    recognizing: '识别中',
    fileUnreadable: '本机已无法读取该文件，请重新添加。',
    addAnyway: '仍要添加',
    removeTitle: '移除这张照片？',
    removeMessage: '照片尚未上传，也未保存到相册。',
    skippedFiles_other: '{{fileName}} 中有 {{count}} 个文件已损坏或已加密，未导入。',
    notStored_other: '{{count}} 个文件未能保存到本机，请清理存储空间后重试。',
  },
});
