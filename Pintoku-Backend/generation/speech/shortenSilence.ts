const DATA_HEADING = '[DATA]\n';
const VALUE_BYTE_COUNT = 4;
const STATE_COUNT = 5;
/** The first and the last state hold the decay and the onset of the neighbouring sounds. */
const STEADY_STATE_INDEXES = [1, 2, 3];

/**
 * The silence before and after a sentence costs the vocoder as much as speech, and
 * is then trimmed. This sets its steady states to one frame in an HTS voice whose
 * data begins with the duration model: a count, then each leaf's means and variances.
 */
export function shortenSilence(voice: Buffer, leafNumbers: number[]): void {
  const dataOffset = voice.indexOf(DATA_HEADING) + DATA_HEADING.length;
  for (const leafNumber of leafNumbers) {
    for (const stateIndex of STEADY_STATE_INDEXES) {
      const valueIndex = 1 + (leafNumber - 1) * 2 * STATE_COUNT + stateIndex;
      voice.writeFloatLE(1, dataOffset + valueIndex * VALUE_BYTE_COUNT);
    }
  }
}
