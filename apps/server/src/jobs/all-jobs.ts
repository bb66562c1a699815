import { cleanupJob } from './cleanup-job';
import { exchangeAppleCodeJob, revokeAppleGrantJob } from '../accounts/apple-grant';
import { purgeAccountJob } from '../accounts/delete-account';
import { deleteFileContentJob } from '../files/stored-files';
import { processMailJob } from '../inbox/process-mail';
import { failOverdueChecksJob, runAutomaticCheckJob } from '../verification/jobs';

import type { Job } from './job';

export const ALL_JOBS: Job[] = [
  cleanupJob,
  deleteFileContentJob,
  exchangeAppleCodeJob,
  failOverdueChecksJob,
  processMailJob,
  purgeAccountJob,
  revokeAppleGrantJob,
  runAutomaticCheckJob,
];
