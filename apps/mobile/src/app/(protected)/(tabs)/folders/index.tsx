export { FoldersScreen as default } from '@/features/folders/screens/folders-screen';
