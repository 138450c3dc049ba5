import { createInterface } from 'node:readline';

import type { Op } from './protocol';
import { suggestingScanOp, versifyOp } from './rewording';
import { analyseOp } from './words';

const OPS: Record<string, Op> = {
  scan: suggestingScanOp,
  analyse: analyseOp,
  versify: versifyOp,
};

async function answer(line: string): Promise<unknown> {
  try {
    const request = JSON.parse(line);
    if (!Object.hasOwn(OPS, request.op)) return { error: 'unknown op' };
    return await OPS[request.op](request as never);
  } catch (error) {
    return { error: String(error) };
  }
}

/** Answers each JSON line on standard input with one JSON line. */
async function serve(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(line)));
  }
}

void serve();
