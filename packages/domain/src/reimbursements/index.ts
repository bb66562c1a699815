export * from './eligibility';
export * from './endpoints';
export * from './reimbursement';
