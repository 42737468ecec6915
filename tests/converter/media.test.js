import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { execa } from 'execa';

import { createVideo, createWithFfmpeg, writeFixture } from '../support/coursewareFixtures.js';
import { assertColor, convertFixture, createDirectory, probeMedia } from './support.js';

const ONE_SECOND = ['-t', '1'];

async function readCodecs(filePath) {
  return (await probeMedia(filePath)).streams.map(stream => stream.codec_name).sort();
}

async function convertSources(context, name, sources, args = ONE_SECOND) {
  return convertFixture(
    await createWithFfmpeg(await createDirectory(context), name, sources, args)
  );
}

for (const extension of ['mp4', 'mov', 'webm']) {
  test(`${extension} video becomes H.264 and AAC with the same picture`, async t => {
    const result = await convertSources(t, `a.${extension}`, [
      'color=0x2850DC:size=160x90',
      'sine',
    ]);
    assert.equal(result.kind, 'video');
    assert.deepEqual(await readCodecs(result.getPath('video.mp4')), ['aac', 'h264']);
    await assertColor(result.getPath('video.mp4'), [40, 80, 220]);
  });
}

for (const extension of ['mp3', 'm4a', 'wav', 'ogg']) {
  test(`${extension} audio becomes AAC of the same duration`, async t => {
    const { kind, durationSec, getPath } = await convertSources(t, `a.${extension}`, ['sine']);
    assert.deepEqual([kind, Math.round(durationSec)], ['audio', 1]);
    assert.deepEqual(await readCodecs(getPath('audio.m4a')), ['aac']);
  });
}

test('a video that is hard to compress stays under 800 kbit/s', async t => {
  const sources = ['testsrc2=size=640x360:rate=30,noise=alls=40:allf=t', 'anoisesrc'];
  const result = await convertSources(t, 'a.mp4', sources, ['-t', '5', '-preset', 'ultrafast']);
  const { format } = await probeMedia(result.getPath('video.mp4'));
  assert.ok(format.bit_rate < 800_000, `bit_rate is ${format.bit_rate}`);
});

test("a video's index precedes its data, so it starts before it has downloaded", async t => {
  const result = await convertFixture(await createVideo(await createDirectory(t)));
  const bytes = await readFile(result.getPath('video.mp4'));
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});

test('a video gets an audio-only rendition with its sound', async t => {
  const result = await convertFixture(await createVideo(await createDirectory(t)));
  const audioPath = result.getPath('audio.m4a');
  const { stderr } = await execa('ffmpeg', [
    '-i',
    audioPath,
    '-af',
    'volumedetect',
    '-f',
    'null',
    '-',
  ]);
  assert.deepEqual(await readCodecs(audioPath), ['aac']);
  assert.ok(Number(/mean_volume: (\S+)/.exec(stderr)[1]) > -30);
});

test('a silent video gets an audio-only rendition of its duration', async t => {
  const result = await convertSources(t, 'a.mp4', ['testsrc=size=160x90'], ['-t', '2']);
  const { format } = await probeMedia(result.getPath('audio.m4a'));
  assert.deepEqual([Math.round(result.durationSec), Math.round(format.duration)], [2, 2]);
});

test('a video that a phone recorded upright is delivered upright at 720 x 1280', async t => {
  const directory = await createDirectory(t);
  const inputPath = await createWithFfmpeg(directory, 'a.mp4', ['color=size=1920x1080:d=0.2']);
  // The track header's matrix, changed from the identity to a quarter turn.
  const bytes = await readFile(inputPath);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + 4 * index)
  );
  const { width, height } = await convertFixture(await writeFixture(directory, 'b.mov', bytes));
  assert.deepEqual([width, height], [720, 1280]);
});

test('a video with odd dimensions and full chroma becomes yuv420p', async t => {
  const result = await convertSources(t, 'a.webm', ['testsrc=size=161x91']);
  const { streams } = await probeMedia(result.getPath('video.mp4'));
  assert.equal(streams.find(stream => stream.codec_type === 'video').pix_fmt, 'yuv420p');
});

test('an HDR video becomes standard dynamic range', async t => {
  const hdr = [
    '-color_trc',
    'arib-std-b67',
    '-color_primaries',
    'bt2020',
    '-colorspace',
    'bt2020nc',
  ];
  const args = [...ONE_SECOND, '-pix_fmt', 'yuv420p10le', ...hdr];
  const result = await convertSources(t, 'a.mov', ['testsrc=size=160x90'], args);
  const { streams } = await probeMedia(result.getPath('video.mp4'));
  assert.equal(streams.find(stream => stream.codec_type === 'video').color_transfer, 'bt709');
});

test('a recording that states no duration gets one', async t => {
  const result = await convertSources(
    t,
    'a.webm',
    ['testsrc=size=160x90', 'sine'],
    [...ONE_SECOND, '-live', '1']
  );
  assert.equal(Math.round(result.durationSec), 1);
});

test("a video's location is left out", async t => {
  const args = [...ONE_SECOND, '-metadata', 'location=+48.8577+002.2950/'];
  const result = await convertSources(t, 'a.mp4', ['testsrc=size=160x90'], args);
  assert.equal((await probeMedia(result.getPath('video.mp4'))).format.tags.location, undefined);
});

test('an mp4 file without a picture is audio', async t => {
  assert.equal((await convertSources(t, 'a.mp4', ['sine'])).kind, 'audio');
});

test('an mp3 file with a cover picture is audio', async t => {
  const sources = ['sine=d=1', 'color=size=32x32:d=0.04'];
  assert.equal(
    (await convertSources(t, 'a.mp3', sources, ['-map', '0', '-map', '1'])).kind,
    'audio'
  );
});
