import { zodResolver } from '@hookform/resolvers/zod';
import { reimbursementDetailsSchema, type ReimbursementDetails } from '@shipiao/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';

export function useDetailsForm({
  title = '',
  purpose = '',
  department,
}: Partial<ReimbursementDetails>): UseFormReturn<ReimbursementDetails> {
  return useForm({
    resolver: zodResolver(reimbursementDetailsSchema),
    defaultValues: { title, purpose, department: department ?? '' },
  });
}
