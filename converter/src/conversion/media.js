import { AUDIO_FILE_NAME, VIDEO_FILE_NAME } from '@chalkbell/functions/shared/courseware';
import { FailureReason } from '@chalkbell/functions/shared/coursewareUploads';

import { ConversionError } from './conversionError.js';
import { createSandbox, requireSuccess, SANDBOX_INPUT_PATH } from './sandbox.js';

const PROBE_TIMEOUT_MS = 30_000;
const ENCODE_TIMEOUT = { baseMs: 2 * 60_000, perMediaSecondMs: 4_000, maxMs: 4 * 60 * 60_000 };
// An output that is this much shorter than its container claims came from a truncated file.
const TRUNCATION = { fraction: 0.1, minSec: 1 };
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

// Playlist formats, such as hls and concat, would open other files and URLs.
const INPUT_RESTRICTIONS = [
  ...['-format_whitelist', 'mov,matroska,mp3,aac,wav,ogg'],
  ...['-protocol_whitelist', 'file', '-threads', '4'],
];
// faststart puts the index first, so that playback can begin during the download.
const OUTPUT_ARGUMENTS = ['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'];
// 660 kbit/s of video, 64 of audio and the container stay under 800, also in a clip of a few seconds.
const VIDEO_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'high', '-threads', '4'],
  ...['-crf', '25', '-maxrate', '660k', '-bufsize', '660k', '-x264-params', 'vbv-init=0.4'],
  ...['-fpsmax', '30', '-force_key_frames', 'expr:gte(t,n_forced*4)'],
  ...['-c:a', 'aac', '-b:a', '64k', '-ac', '2', '-ar', '44100'],
];
const AUDIO_ARGUMENTS = ['-c:a', 'aac', '-b:a', '80k', '-ac', '2', '-ar', '44100'];
const AUDIO_RENDITION_ARGUMENTS = ['-c:a', 'aac', '-b:a', '28k', '-ac', '1', '-ar', '22050'];

// Fits 1280 x 720 in either orientation, with square pixels and the even sizes that H.264 needs.
const SCALE_FACTOR = 'min(1,min(1280/max(iw*sar,ih),720/min(iw*sar,ih)))';
const SCALE_FILTER = `scale='2*round(iw*sar*${SCALE_FACTOR}/2)':'2*round(ih*${SCALE_FACTOR}/2)':out_range=tv,setsar=1`;
// Phones record HDR by default, which looks washed out unless it is tone-mapped.
const TONE_MAP_FILTER =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

async function probeMedia(sandbox, filePath) {
  const entries =
    'format=duration:stream=index,codec_type,width,height,color_transfer:stream_disposition=attached_pic';
  const args = ['-v', 'warning', ...INPUT_RESTRICTIONS, '-show_entries', entries, '-of', 'json'];
  const result = await sandbox.run('ffprobe', [...args, filePath], { timeoutMs: PROBE_TIMEOUT_MS });
  if (result.stderr.includes('not on whitelist')) {
    throw new ConversionError(FailureReason.UNSUPPORTED_TYPE, result.stderr);
  }
  requireSuccess(result);

  const { format, streams } = JSON.parse(result.stdout);
  // An attached picture is an audio file's cover.
  const findStream = type =>
    streams.find(stream => stream.codec_type === type && !stream.disposition.attached_pic);
  return {
    video: findStream('video'),
    audio: findStream('audio'),
    // A browser's recording states no duration.
    durationSec: Number(format.duration) || null,
    isDurationExact: !result.stderr.includes('Estimating duration from bitrate'),
  };
}

async function encodeMedia(sandbox, { inputPath, args, outputName, durationSec }) {
  const { baseMs, perMediaSecondMs, maxMs } = ENCODE_TIMEOUT;
  const timeoutMs = Math.min(maxMs, baseMs + (durationSec ?? Infinity) * perMediaSecondMs);
  const inputArguments = ['-v', 'fatal', ...INPUT_RESTRICTIONS, '-i', inputPath];
  const allArguments = [...inputArguments, ...args, ...OUTPUT_ARGUMENTS, outputName];
  requireSuccess(await sandbox.run('ffmpeg', allArguments, { timeoutMs }));
}

/** A silent video gets a silent track, so that every video has an audio-only rendition. */
function createVideoArguments({ video, audio }) {
  const audioArguments = audio
    ? ['-map', `0:${audio.index}`, '-af', 'aresample=async=1:first_pts=0']
    : ['-f', 'lavfi', '-i', 'anullsrc', '-map', '1:a', '-shortest'];
  const toneMapFilters = HDR_TRANSFERS.includes(video.color_transfer) ? [TONE_MAP_FILTER] : [];
  const filters = [SCALE_FILTER, ...toneMapFilters, 'format=yuv420p'];
  return [...audioArguments, '-map', `0:${video.index}`, '-vf', filters.join(), ...VIDEO_ARGUMENTS];
}

function requireCompleteOutput(input, output) {
  const missingSec = input.isDurationExact ? input.durationSec - output.durationSec : 0;
  const isTruncated =
    missingSec > Math.max(TRUNCATION.minSec, input.durationSec * TRUNCATION.fraction);
  if (isTruncated || (input.video && !output.video)) {
    throw new ConversionError(FailureReason.DAMAGED, 'part of the media could not be decoded');
  }
  if (!output.durationSec) throw new ConversionError(FailureReason.EMPTY);
}

/** The streams decide the kind: an mp4 without a picture is audio. */
export async function convertMedia(context) {
  const sandbox = await createSandbox(context);
  const input = await probeMedia(sandbox, SANDBOX_INPUT_PATH);
  if (!input.video && !input.audio) throw new ConversionError(FailureReason.EMPTY);

  const outputName = input.video ? VIDEO_FILE_NAME : AUDIO_FILE_NAME;
  await encodeMedia(sandbox, {
    inputPath: SANDBOX_INPUT_PATH,
    args: input.video
      ? createVideoArguments(input)
      : ['-map', `0:${input.audio.index}`, ...AUDIO_ARGUMENTS],
    outputName,
    durationSec: input.durationSec,
  });
  const output = await probeMedia(sandbox, outputName);
  requireCompleteOutput(input, output);

  const { durationSec, video } = output;
  const pathByFileName = new Map([[outputName, await sandbox.getOutputPath(outputName)]]);
  if (video) {
    await encodeMedia(sandbox, {
      inputPath: outputName,
      args: ['-vn', '-af', `apad=whole_dur=${durationSec}`, ...AUDIO_RENDITION_ARGUMENTS],
      outputName: AUDIO_FILE_NAME,
      durationSec,
    });
    pathByFileName.set(AUDIO_FILE_NAME, await sandbox.getOutputPath(AUDIO_FILE_NAME));
  }
  return {
    kind: video ? 'video' : 'audio',
    pageCount: null,
    width: video?.width ?? null,
    height: video?.height ?? null,
    durationSec,
    pathByFileName,
  };
}
