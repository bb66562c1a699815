// @ts-check
// JavaScript, so that each thread starts without a TypeScript loader of its own.
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { Piscina } from 'piscina';

/** @type {{ modelBytes: Uint8Array, sessionOptions: InferenceSession.SessionOptions }} */
const { modelBytes, sessionOptions } = Piscina.workerData;
const session = await InferenceSession.create(modelBytes, sessionOptions);

/**
 * @public Piscina calls it.
 * @param {{ data: Float32Array, dimensions: number[] }} input
 * @returns {Promise<unknown>} The data of the model's output, transferred to the calling thread.
 */
export default async function runInference({ data, dimensions }) {
  const [output] = Object.values(await session.run({ x: new Tensor('float32', data, dimensions) }));
  return output?.data instanceof Float32Array ? Piscina.move(output.data) : undefined;
}
