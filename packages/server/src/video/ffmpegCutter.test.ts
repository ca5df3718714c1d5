import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spansLength } from '@hanekumi/shared';
import { skipVideoTests } from '@hanekumi/test/video/needsFfmpeg';
import { ffmpeg } from '../../../../bench/video/ffmpeg';
import { drawMatch, ralliesOf, soundLags } from '../../../../bench/video/footage';
import { scoreCut } from '../../../../bench/video/score';
import { createFfmpegCutter } from './ffmpegCutter';

(skipVideoTests ? describe.skip : describe)('with ffmpeg', () => {
  const cutter = createFfmpegCutter();
  let folder, match, output;
  const file = (name) => path.join(folder, name);

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'hanekumi 試合-'));
    match = await drawMatch(file('match.mp4'));
    output = file('cut.mp4');
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  const make = async (name, ...args) => ffmpeg(...args, file(name)).then(() => file(name));
  const write = (name, bytes) => (writeFileSync(file(name), bytes), file(name));
  const analyse = (source, onProgress?) => cutter.analyse(source, file('copy.mp4'), onProgress);
  const streamsOf = (video) =>
    JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', video]))
      .streams;

  async function rotated(encoder?) {
    const sideways = await drawMatch(file('sideways.mp4'), { filter: 'transpose=clock', encoder });
    const bytes = readFileSync(sideways);
    // The picture track's display matrix, as a phone held upright writes it.
    const matrix = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
    [0, -1, 0, 1, 0].forEach((value, i) => bytes.writeInt32BE(value << 16, matrix + 4 * i));
    return write('rotated.mp4', bytes);
  }

  const drawn = (name, footage) => () => drawMatch(file(name), footage);
  const hevc = '-c:v libx265 -preset ultrafast -pix_fmt yuv420p10le';
  const uneven = {
    frameRate: 30,
    filter: "select='lt(mod(t,2),1)+not(mod(n,2))'",
    encoder: '-c:v libx264 -preset veryfast -g 20 -fps_mode vfr',
  };
  const shaky =
    "pad=iw+16:ih+16:8:8,crop=iw-16:ih-16:'8+3*sin(7*t)*gt(abs(t-5),1)':'8+3*sin(11*t)*gt(abs(t-5),1)':exact=1";
  const vp9 = { encoder: '-c:v libvpx-vp9 -deadline realtime -cpu-used 8', soundCodec: 'libopus' };

  test.each([
    ['H.264', () => match, { copied: true }],
    ['portrait', drawn('portrait.mp4', { size: [180, 240] }), { copied: true }],
    ['rotated', () => rotated(), { copied: true }],
    ['60 fps', drawn('fast.mov', { frameRate: 60, soundCodec: 'pcm_s16le' }), { copied: true }],
    ['variable frame rate', drawn('uneven.mp4', uneven), { copied: true }],
    ['hand-held', drawn('shaky.mp4', { filter: shaky }), { copied: true }],
    ['silent', drawn('silent.mp4', { soundCodec: null }), { copied: true, silent: true }],
    ['rotated 10-bit HEVC', () => rotated(hevc), {}],
    ['sparse keyframes', drawn('sparse.mp4', { encoder: '-c:v libx264 -preset veryfast' }), {}],
    ['WebM', drawn('match.webm', vp9), {}],
  ])('cuts a source: %s', async (_, makeSource, { copied = false, silent = false }) => {
    const source = await makeSource();
    const { master, rallies, durationSec } = await analyse(source);
    const kept = await cutter.export(master, rallies, output);

    const score = scoreCut(kept, ralliesOf(1), durationSec);
    expect(score.rallyKeptSec).toBeCloseTo(score.rallySec);
    expect(score.waitingRemovedSec).toBeGreaterThan(score.waitingSec / 2);
    expect(master === source).toBe(copied);

    const streams = streamsOf(output);
    expect(streams.map((stream) => stream.codec_name)).toEqual(silent ? ['h264'] : ['h264', 'aac']);
    expect(streams[0].pix_fmt).toBe('yuv420p');
    expect(Math.abs(streams[0].duration - spansLength(kept))).toBeLessThan(0.15);
    const bytes = readFileSync(output);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    // The lamp is looked for at the top left, so this also shows that the picture is upright.
    if (!silent) expect(await soundLags(output)).toEqual([expect.closeTo(0, 1)]);
  });

  test('sound stays with the picture after 40 cuts, and every frame decodes', async () => {
    const long = await drawMatch(file('long.mov'), { points: 40, soundCodec: 'pcm_s16le' });
    const spans = ralliesOf(40).map(([start, end], i) => [start - 1.3, end + i * 0.023]);
    const kept = await cutter.export(long, spans, output);

    expect(await soundLags(output)).toEqual(Array(40).fill(expect.closeTo(0, 1)));
    expect(Number(streamsOf(output)[0].nb_frames)).toBe(Math.round(spansLength(kept) * 10));
    expect(await ffmpeg(['-v', 'warning', '-i', output, '-an', '-f', 'null', '-'])).toBe('');
  });

  test('a video trimmed between keyframes keeps its trim', async () => {
    const trimmed = await make('trimmed.mp4', ['-ss', '3.5', '-i', match, '-c', 'copy']);
    const { master, rallies } = await analyse(trimmed);
    const kept = await cutter.export(master, rallies, output);
    expect(kept).toEqual([[0, expect.closeTo(Number(streamsOf(output)[0].duration), 1)]]);
    expect(await soundLags(output)).toEqual([expect.closeTo(0, 1)]);
  });

  const firstHalf = (video) =>
    write('half.mp4', readFileSync(video).subarray(0, readFileSync(video).length / 2));
  const indexFirst = () => make('fast.mp4', ['-i', match, '-c', 'copy', '-movflags', 'faststart']);
  const plain = (source) => () =>
    make('plain.mp4', ['-f', 'lavfi', '-i', source, '-preset', 'ultrafast']);

  test.each([
    ['not_video', 'text', () => write('notes.mp4', 'Saturday, East Gym')],
    ['not_video', 'an empty file', () => write('empty.mp4', '')],
    ['not_video', 'a playlist', () => write('list.mp4', 'ffconcat version 1.0\nfile match.mp4\n')],
    ['not_video', 'sound alone', plain('sine=d=1')],
    ['damaged', 'a file without its index', () => firstHalf(match)],
    ['damaged', 'a file without its end', async () => firstHalf(await indexFirst())],
    ['too_long', 'eleven minutes', plain('color=s=32x32:r=1:d=660')],
    ['too_detailed', '5K', plain('color=s=5120x2880:r=1:d=1')],
    ['no_rallies', 'an empty court', plain('smptebars=s=256x144:r=10:d=5,noise=alls=8:allf=t')],
  ])('refuses as %s: %s', async (reason, _, makeSource) => {
    await expect(analyse(await makeSource())).rejects.toMatchObject({ reason });
  });

  test('stops when its listener throws', async () => {
    const stop = () => {
      throw new Error('Cancelled');
    };
    await expect(analyse(match, stop)).rejects.toThrow('Cancelled');
  });

  test('the command prints the kept spans on its last line', () => {
    const printed = execFileSync('npm', ['run', 'video:cut', '--', match, output], {
      stdio: 'pipe',
    });
    const [[start, end]] = JSON.parse(String(printed).trim().split('\n').at(-1));
    expect(Number(streamsOf(output)[0].duration)).toBeCloseTo(end - start);
  });
});
