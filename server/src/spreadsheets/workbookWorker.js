// Plain JavaScript, so that a worker thread can load it both from the source tree and from the build.
import { zipSync } from 'fflate';
import { once } from 'node:events';
import { parentPort } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

// Each step copies the XML. No variable holds a step's input, so it is freed while the next step runs.
const sheets = await once(parentPort, 'message')
  .then(([xmlFiles]) => zipSync(xmlFiles, { level: 1 }))
  .then(archive => readExcelFile(archive));
parentPort.postMessage(sheets.map(({ data }) => ({ rows: data })));
