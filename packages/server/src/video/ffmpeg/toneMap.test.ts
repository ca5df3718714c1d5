import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { skipVideoTests } from '@hanekumi/test/video/needsFfmpeg';
import { ffmpeg } from '../../../../../bench/video/ffmpeg';
import { createFfmpegCutter } from '../ffmpegCutter';
import { decode } from './decode';
import { probe } from './probe';

(skipVideoTests ? describe.skip : describe)('an HDR source', () => {
  let directory;
  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'hanekumi-hdr-'));
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  /** Exports a source filled with one 10-bit BT.2020 colour, and returns the output's path. */
  async function exportSolidColour(transfer, [y, cb, cr], pixelFormat = 'yuv420p10le') {
    const [source, workingCopy, output] = ['source.mov', 'copy.mp4', 'output.mp4'].map((name) =>
      path.join(directory, name),
    );
    const filters = [
      'color=size=64x64:rate=10:duration=0.5,format=yuv420p10le',
      `lutyuv=${y}:${cb}:${cr},format=${pixelFormat}`,
      `setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}`,
    ];
    await ffmpeg(['-filter_complex', filters.join(), '-c:v', 'libx264', '-qp', '1', source]);
    await decode('ffmpeg', await probe('ffprobe', source), workingCopy);
    await createFfmpegCutter().export(workingCopy, [[0, 0.5]], output);
    rmSync(workingCopy);
    return output;
  }

  function readFirstPixel(file) {
    const toRgb = ['-sws_flags', 'accurate_rnd+full_chroma_int', '-pix_fmt', 'rgb24'];
    const args = ['-v', 'error', '-i', file, ...toRgb, '-f', 'rawvideo', '-'];
    return [...execFileSync('ffmpeg', args).subarray(0, 3)];
  }

  // The HDR values are the exact BT.2100 encodings of these ColorChecker patches, white at 203 nits.
  test.each([
    ['HLG skin', 'arib-std-b67', [336, 476, 551], [115, 82, 68]],
    ['PQ skin', 'smpte2084', [360, 491, 532], [115, 82, 68]],
    ['HLG sky', 'arib-std-b67', [431, 578, 487], [98, 122, 157]],
    ['PQ sky', 'smpte2084', [416, 539, 501], [98, 122, 157]],
  ])('keeps its colour: %s', async (_, transfer, hdrColour, expectedRgb) => {
    const rgb = readFirstPixel(await exportSolidColour(transfer, hdrColour));
    const errors = rgb.map((value, channel) => Math.abs(value - expectedRgb[channel]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(8);
  });

  test('is tagged BT.709, even if it is 8-bit H.264 that could be copied', async () => {
    const output = await exportSolidColour('arib-std-b67', [500, 512, 512], 'yuv420p');
    const args = ['-v', 'error', '-show_streams', '-of', 'json', output];
    expect(JSON.parse(execFileSync('ffprobe', args)).streams[0]).toMatchObject({
      color_range: 'tv',
      color_space: 'bt709',
      color_primaries: 'bt709',
      color_transfer: 'bt709',
    });
  });
});
