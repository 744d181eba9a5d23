// Plain JavaScript, so that a worker thread can load it both from the source tree and from the build.
import { zipSync } from 'fflate';
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const sheets = await readExcelFile(Buffer.from(zipSync(workerData, { level: 0 }).buffer));
parentPort.postMessage(sheets.map(({ data }) => ({ rows: data })));
