import { serveTasks } from './task-protocol';
import { parseMailFile } from '../inbox/parse-mail';
import * as invoiceTasks from '../invoices/worker-tasks';
import * as pdfTasks from '../pdf/worker-tasks';
import * as verificationTasks from '../verification/worker-tasks';

const tasks = { parseMailFile, ...invoiceTasks, ...pdfTasks, ...verificationTasks };

export type DocumentTasks = typeof tasks;

serveTasks(tasks);
