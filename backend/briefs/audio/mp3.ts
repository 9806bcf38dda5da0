import { SECOND } from '@/constants/time';

import { SAMPLES_PER_MS } from './samples';

const BITS_PER_SECOND = 48_000;

/** Encodes clips as they come, in one pass: each separate encoding would add its own padding. */
export async function encodeMp3(clips: AsyncIterable<Int16Array>): Promise<Buffer> {
  const [media, { registerMp3Encoder }] = await Promise.all([
    import('mediabunny'),
    import('@mediabunny/mp3-encoder'),
  ]);
  if (!(await media.canEncodeAudio('mp3'))) registerMp3Encoder();

  const target = new media.BufferTarget();
  // At a constant bitrate and with no Xing table, players seek by arithmetic, which is exact.
  const output = new media.Output({
    format: new media.Mp3OutputFormat({ xingHeader: false }),
    target,
  });
  const track = new media.AudioSampleSource({
    codec: 'mp3',
    quality: new media.Quality({ bitrate: BITS_PER_SECOND, bitrateMode: 'constant' }),
  });
  output.addAudioTrack(track);
  await output.start();
  try {
    let timestamp = 0;
    for await (const data of clips) {
      const sample = new media.AudioSample({
        data,
        format: 's16',
        numberOfChannels: 1,
        sampleRate: SAMPLES_PER_MS * SECOND,
        timestamp,
      });
      timestamp += sample.duration;
      await track.add(sample).finally(() => sample.close());
    }
    await output.finalize();
  } catch (error) {
    // Ends the encoder's worker thread.
    await output.cancel();
    throw error;
  }
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
