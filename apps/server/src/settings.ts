import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { StartupError } from './startup-error';

const ENV_FILE = '.env';

// Inference on one photo gains little from more than four threads.
const DEFAULT_RECOGNITION_THREADS = Math.min(availableParallelism(), 4);
// A recognition worker needs about 0.5 GB, which a machine with many cores may not have per core.
const DEFAULT_RECOGNITION_WORKERS = Math.min(availableParallelism(), 4);
const DEFAULT_DOCUMENT_WORKERS = 2;

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const existingPathSchema = z.string().refine(existsSync, 'No such file or directory');

/** Each key is read from the environment variable of the same name in CONSTANT_CASE. */
const variablesSchema = z.object({
  databaseUrl: z.string('Required').regex(/^postgres(?:ql)?:\/\//, 'Expected a postgres:// URL'),
  filesDir: z.string().default('.data/files'),
  host: z.string().default('127.0.0.1'),
  port: portSchema.default(3000),
  trustedProxies: z.string().default('loopback'),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  signInsPerMinute: countSchema.default(1200),
  uploadsPerHour: countSchema.default(20_000),
  appleClientId: z.string().optional(),
  appleTeamId: z.string().optional(),
  appleKeyId: z.string().optional(),
  applePrivateKeyFile: existingPathSchema.optional(),
  appleUrl: httpUrlSchema.default('https://appleid.apple.com'),
  inboxDomain: z.hostname().toLowerCase().default('inbox.shipiao.localhost'),
  inboxHost: z.string().default('127.0.0.1'),
  inboxPort: portSchema.default(2525),
  inboxTlsCertFile: existingPathSchema.optional(),
  inboxTlsKeyFile: existingPathSchema.optional(),
  inboxMessagesPerHour: countSchema.default(1000),
  verificationUrl: httpUrlSchema.optional(),
  verificationToken: z.string().optional(),
  verificationSourceName: z.string().optional(),
  smtpUrl: z.url({ protocol: /^smtps?$/ }).optional(),
  mailFrom: z.string().optional(),
  recognitionWorkers: countSchema.default(DEFAULT_RECOGNITION_WORKERS),
  recognitionThreads: countSchema.default(DEFAULT_RECOGNITION_THREADS),
  documentWorkers: countSchema.default(DEFAULT_DOCUMENT_WORKERS),
  ocrModelDir: existingPathSchema.optional(),
});

type SettingName = keyof typeof variablesSchema.shape;

/** Settings that have no effect unless the listed ones are set too. */
const SETTING_DEPENDENCIES: [SettingName, SettingName[]][] = [
  ['applePrivateKeyFile', ['appleClientId', 'appleTeamId', 'appleKeyId']],
  ['inboxTlsCertFile', ['inboxTlsKeyFile']],
  ['inboxTlsKeyFile', ['inboxTlsCertFile']],
];

function getVariableName(settingName: string): string {
  return settingName.replace(/[A-Z]/g, '_$&').toUpperCase();
}

const settingsSchema = variablesSchema
  .superRefine((settings, context) => {
    for (const [name, dependencies] of SETTING_DEPENDENCIES) {
      if (settings[name] === undefined) continue;
      const message = `Required when ${getVariableName(name)} is set`;
      for (const missingName of dependencies.filter((other) => settings[other] === undefined)) {
        context.addIssue({ code: 'custom', path: [missingName], message });
      }
    }
  })
  .transform((settings) => ({
    ...settings,
    filesDir: path.resolve(settings.filesDir),
    mailFrom: settings.mailFrom ?? `noreply@${settings.inboxDomain}`,
  }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the process environment, completed from `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env;
}

/** Validates the settings. A blank variable counts as unset. */
export function loadSettings(environment: Environment = loadEnvironment()): Settings {
  const values = Object.keys(variablesSchema.shape).map((name) => [
    name,
    environment[getVariableName(name)]?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;

  const issueLines = result.error.issues.map(
    (issue) => `  ${getVariableName(String(issue.path[0]))}: ${issue.message}`,
  );
  throw new StartupError(['Invalid settings (see .env.example):', ...issueLines].join('\n'));
}
