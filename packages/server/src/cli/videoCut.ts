import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { spansLength } from '@hanekumi/shared';
import { createFfmpegCutter } from '../video/ffmpegCutter';

async function cutFile(files: string[]): Promise<void> {
  // npm runs a script from the project's root; INIT_CWD is where the command was typed.
  const [source, output] = files.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  if (!source || !output || files.length > 2) throw new Error('Usage: npm run video:cut -- IN OUT');
  if (source === output) throw new Error('OUT must not be the same file as IN.');

  const cutter = createFfmpegCutter(process.env.FFMPEG_PATH || undefined);
  // Beside the output, so that the output appears whole, by a rename, or not at all.
  const scratch = await mkdtemp(`${output}.part-`);
  try {
    const draft = path.join(scratch, 'cut.mp4');
    const analysis = await cutter.analyse(source, path.join(scratch, 'copy.mp4'));
    const kept = await cutter.export(analysis.master, analysis.rallies, draft);
    await rename(draft, output);
    console.log(`Kept ${spansLength(kept).toFixed(1)} s of ${analysis.durationSec.toFixed(1)} s.`);
    console.log(JSON.stringify(kept));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

cutFile(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
