/** A WebCodecs codec closes itself on an error, and a second `close()` throws. */
export function closeCodec(codec) {
  if (codec && codec.state !== 'closed') {
    codec.close();
  }
}
