import { Piscina } from 'piscina';

import { CHANNEL_COUNT, type PlanarImage } from './planar-image';

import type { InferenceSession } from 'onnxruntime-node';

export interface Model {
  /** How many inputs the model can process at the same time. */
  concurrency: number;
  runInference(input: PlanarImage): Promise<Float32Array>;
  dispose(): Promise<void>;
}

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  // Nearly every input has a new size, and a memory pattern would be kept for each.
  enableMemPattern: false,
  logSeverityLevel: 3,
  // Spinning threads gain nothing on idle cores, and stall each other on busy ones.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

// onnxruntime reads this variable when it loads, which is why it is never imported statically here.
process.env.ORT_DISABLE_TELEMETRY = '1';

function getDimensions({ width, height }: PlanarImage): number[] {
  return [1, CHANNEL_COUNT, height, width];
}

function validateOutput(data: unknown): Float32Array {
  if (data instanceof Float32Array) return data;
  throw new Error('Model output must be a float32 tensor');
}

/** Creates a model that runs on the calling thread and blocks it. */
export async function createModel(
  modelBytes: Uint8Array,
  optionOverrides?: InferenceSession.SessionOptions,
): Promise<Model> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(modelBytes, {
    ...SESSION_OPTIONS,
    ...optionOverrides,
  });

  return {
    concurrency: 1,
    async runInference(input) {
      const x = new Tensor('float32', input.data, getDimensions(input));
      const [output] = Object.values(await session.run({ x }));
      return validateOutput(output?.data);
    },
    dispose: () => session.release(),
  };
}

/** Creates a model that runs one input on each of `threadCount` worker threads. */
export function createConcurrentModel(modelBytes: Uint8Array, threadCount: number): Model {
  const pool = new Piscina({
    filename: new URL('inference-thread.js', import.meta.url).href,
    workerData: { modelBytes, sessionOptions: SESSION_OPTIONS },
    minThreads: threadCount,
    maxThreads: threadCount,
    execArgv: [],
    // A thread allocates so little on its heap that its inputs would otherwise go uncollected.
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
    recordTiming: false,
  });

  return {
    concurrency: threadCount,
    runInference: async (input) =>
      validateOutput(await pool.run({ data: input.data, dimensions: getDimensions(input) })),
    // `close` waits for running tasks. Terminating a thread during inference aborts the process.
    dispose: () => pool.close(),
  };
}
