import { parentPort, workerData } from 'node:worker_threads';
import { typesetBatch } from './typesetBatch';

typesetBatch(workerData).then(result => parentPort?.postMessage(result));
