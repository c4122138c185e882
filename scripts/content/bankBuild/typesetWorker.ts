import { typesetBatch } from './typesetBatch';

process.once('message', async (texList: string[]) => {
  process.send?.(await typesetBatch(texList), () => process.disconnect());
});
