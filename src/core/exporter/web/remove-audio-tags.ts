import type { Input, MetadataTags, OutputFormat } from 'mediabunny';

import type { FileSystem } from '../../../services/file-system';
import { openMediaInput } from '../../chat/media-input';
import type { MediaFile } from '../../chat/model';
import { yieldToUi } from '../../tasks/task';

/** These name the encoding software in Ogg, ID3, MP4 and WAVE files. */
const ENCODER_TAG_PATTERN = /^(?:vendor|encoder|TSSE|©too|ISFT)$/i;

function hasDescriptiveTags({ raw = {}, images = [] }: MetadataTags): boolean {
  return images.length > 0 || Object.keys(raw).some((key) => !ENCODER_TAG_PATTERN.test(key));
}

async function createSameOutputFormat(input: Input): Promise<OutputFormat> {
  const media = await import('mediabunny');
  switch (await input.getFormat()) {
    case media.OGG:
      return new media.OggOutputFormat();
    case media.MP3:
      return new media.Mp3OutputFormat();
    case media.ADTS:
      return new media.AdtsOutputFormat();
    case media.WAVE:
      return new media.WavOutputFormat();
    default:
      return new media.Mp4OutputFormat();
  }
}

/** Copies packet by packet, because the library's `Conversion` never yields to the UI. */
async function copyAudioTrack(input: Input, signal: AbortSignal): Promise<Uint8Array> {
  const { BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Output } = await import('mediabunny');
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) throw new Error('input has no audio track with a known codec');

  const source = new EncodedAudioPacketSource(codec);
  const output = new Output({ format: await createSameOutputFormat(input), target: new BufferTarget() });
  output.addAudioTrack(source);
  output.setMetadataTags({ creationTime: null });
  await output.start();
  const sink = new EncodedPacketSink(track);
  for (let packet = await sink.getFirstPacket(); packet; packet = await sink.getNextPacket(packet)) {
    await source.add(packet, { decoderConfig });
    await yieldToUi(signal);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer ?? []);
}

/**
 * A forwarded recording can carry names, numbers and a picture in its tags. Returns the same audio without them, or null
 * when `file` has none or is in no known format. Rejects when it has tags that cannot be removed.
 */
export async function removeAudioTags(
  files: FileSystem,
  file: MediaFile,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const input = await openMediaInput(files, file);
  try {
    if (!(await input.canRead())) return null;
    // Reading UTF-16 tags rejects on a phone, whose `TextDecoder` knows only UTF-8.
    const mayHaveTags = await input.getMetadataTags().then(hasDescriptiveTags, () => true);
    return mayHaveTags ? await copyAudioTrack(input, signal) : null;
  } finally {
    input.dispose();
  }
}
