export { TabStack as default } from '@/navigation/tab-stack';

export const unstable_settings = { anchor: 'index' };
