export { ReimbursementsScreen as default } from '@/features/reimbursements/screens/reimbursements-screen';
