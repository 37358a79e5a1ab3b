import {canonicalizeSentence, typesetNotation} from '@pintoku/engine';
import type {ModelClient} from './ModelClient';
import {TRANSCRIPTION_PROMPT} from './prompts';
import {transcriptionSchema} from './schemas';

export function transcribePhoto(
  model: ModelClient,
  jpeg: Uint8Array,
  signal: AbortSignal,
) {
  // Ollama takes no image URLs, only data.
  const url = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
  return model.requestJson({
    name: 'transcription',
    schema: transcriptionSchema,
    instructions: TRANSCRIPTION_PROMPT,
    messages: [
      {
        role: 'user',
        content: [
          {type: 'image_url', image_url: {url}},
          {type: 'text', text: 'Transcribe this photo.'},
        ],
      },
    ],
    maxTokenCount: 2000,
    signal,
  });
}

/** True when the model and our reader saw the same single problem, spacing and punctuation aside. */
export function isCorroborated(
  modelTexts: string[],
  readerText: string,
): boolean {
  const foldText = (text: string) =>
    canonicalizeSentence(typesetNotation(text)).replace(
      /(?<!\d)[\s、。,.?]|[\s、。,.?](?!\d)/g,
      '',
    );
  return (
    modelTexts.length === 1 && foldText(modelTexts[0]) === foldText(readerText)
  );
}
