export { SortUnfiledScreen as default } from '@/features/folders/screens/sort-unfiled-screen';
