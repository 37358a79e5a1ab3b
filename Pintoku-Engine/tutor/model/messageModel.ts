import type {Explanation} from '../../explanation/types';
import type {AnalyzedMessage} from '../analyzeMessage';
import {listMessageFeatures, listSubjectFeatures} from './features';
import {LABELS, type Label} from './labels';
import weights from './weights.json';

export type LabelProbabilities = Record<Label, number>;

/** A unit vector, or zero for a text with no known feature. Texts on one subject point the same way. */
export type Embedding = Float32Array;

/** Returns a function that adds up the table's int8 rows for some keys. */
function loadTable({keys, dimension, rows}: typeof weights.subjects) {
  const values = new Int8Array(Buffer.from(rows, 'base64'));
  const offsets = new Map(keys.map((key, index) => [key, index * dimension]));
  return (selectedKeys: string[]) => {
    const sum = new Float32Array(dimension);
    let rowCount = 0;
    for (const key of new Set(selectedKeys)) {
      const offset = offsets.get(key);
      if (offset !== undefined) {
        rowCount++;
        for (let index = 0; index < dimension; index++) {
          sum[index] += values[offset + index];
        }
      }
    }
    return {sum, rowCount};
  };
}

const sumLabelRows = loadTable(weights.labels);
const sumSubjectRows = loadTable(weights.subjects);
const sumQuestionRows = loadTable(weights.questions);

export function classifyMessage(
  message: AnalyzedMessage,
  explanation: Explanation,
): LabelProbabilities {
  const {scale, biases} = weights.labels;
  const {sum, rowCount} = sumLabelRows(
    listMessageFeatures(message, explanation),
  );
  const odds = biases.map((bias, index) =>
    Math.exp(bias + (scale * sum[index]) / Math.sqrt(rowCount)),
  );
  const total = odds.reduce((left, right) => left + right);
  return Object.fromEntries(
    LABELS.map((label, index) => [label, odds[index] / total]),
  ) as LabelProbabilities;
}

export function getSimilarity(left: Embedding, right: Embedding): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}

function normalizeVector(vector: Float32Array): Embedding {
  const length = Math.sqrt(getSimilarity(vector, vector)) || 1;
  return vector.map(value => value / length);
}

/** The mean direction of `foldedTexts`, which must not be empty. */
export function embedTexts(foldedTexts: string[]): Embedding {
  return normalizeVector(
    foldedTexts
      .map(text =>
        normalizeVector(sumSubjectRows(listSubjectFeatures(text)).sum),
      )
      .reduce((sum, vector) =>
        sum.map((value, index) => value + vector[index]),
      ),
  );
}

/** The mean direction of a common question's examples and reply; zero until it has been trained. */
export function getQuestionEmbedding(questionId: string): Embedding {
  return normalizeVector(sumQuestionRows([questionId]).sum);
}

/** False for a word that the question bank hardly uses, of which embeddings say nothing. */
export function isKnownWord(foldedWord: string): boolean {
  return sumSubjectRows([foldedWord.slice(0, 3)]).rowCount > 0;
}
