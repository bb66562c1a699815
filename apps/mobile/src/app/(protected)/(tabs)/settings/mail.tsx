export { RecentMailScreen as default } from '@/features/inbox/screens/recent-mail-screen';
