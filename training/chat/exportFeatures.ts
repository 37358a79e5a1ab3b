/* Prints the training set as JSON, with the features that the tutor computes at run time. */
import {readdirSync} from 'node:fs';
import {stripRuby, type Grade} from '@pintoku/common';
import {
  CURRICULUM_UNITS,
  explainProblem,
  type Explanation,
  type MorphemeAnalyzer,
} from '@pintoku/engine';
import {maxBy, uniq} from 'es-toolkit';
import {createTextAnalyzer} from '../../Pintoku-Backend/generation/furigana';
import {analyzeMessage} from '../../Pintoku-Engine/tutor/analyzeMessage';
import {foldExplanation} from '../../Pintoku-Engine/tutor/foldExplanation';
import {
  containsNotation,
  listNotationMentions,
} from '../../Pintoku-Engine/tutor/messageNotation';
import {
  listMessageFeatures,
  listSubjectFeatures,
} from '../../Pintoku-Engine/tutor/model/features';
import {LABELS} from '../../Pintoku-Engine/tutor/model/labels';
import {COMMON_QUESTIONS} from '../../Pintoku-Engine/tutor/questionBank';
import {MESSAGE_DIRECTORY, readMessages} from './readMessages';

function exportFeatures(analyzeMorphemes: MorphemeAnalyzer) {
  const explainText = (text: string, grade: Grade): Explanation[] => {
    const result = explainProblem({text, grade, analyzeMorphemes});
    return result.status === 'ready' ? [result.explanation] : [];
  };
  const workedExamples = CURRICULUM_UNITS.flatMap(({examples, grade}) =>
    examples.flatMap(text => explainText(text, grade)),
  );

  let messageCount = 0;
  const messages = readdirSync(MESSAGE_DIRECTORY)
    .flatMap(readMessages)
    .flatMap(({problem, messages: sectionMessages}) => {
      // Messages with no problem of their own take the worked examples in turn.
      const explanations = problem
        ? explainText(problem.text, problem.grade)
        : workedExamples;
      return explanations.length === 0
        ? []
        : sectionMessages.map(({message, label}) => ({
            label,
            features: uniq(
              listMessageFeatures(
                analyzeMessage(message, analyzeMorphemes),
                explanations[messageCount++ % explanations.length],
              ),
            ),
          }));
    });

  const questions = COMMON_QUESTIONS.map(
    ({id, unitIds, intent, examples, reply}) => {
      const explanations = workedExamples.filter(({unitId}) =>
        unitIds.includes(unitId),
      );
      const [exportedReply, ...exportedExamples] = [
        stripRuby(reply),
        ...examples,
      ].map(text => {
        const message = analyzeMessage(text, analyzeMorphemes);
        const mentions = listNotationMentions(message.foldedMessage);
        const explanation = maxBy(
          explanations,
          candidate =>
            mentions.filter(({source}) =>
              containsNotation(foldExplanation(candidate).working, source),
            ).length,
        );
        return {
          features: uniq(
            listMessageFeatures(message, explanation ?? workedExamples[0]),
          ),
          spellings: uniq([message.foldedMessage, message.messageReading]).map(
            spelling => uniq(listSubjectFeatures(spelling)),
          ),
        };
      });
      return {
        id,
        unitIds,
        label: intent,
        reply: exportedReply,
        examples: exportedExamples,
      };
    },
  );
  return {labels: LABELS, messages, questions};
}

createTextAnalyzer().then(({analyzeMorphemes}) =>
  console.log(JSON.stringify(exportFeatures(analyzeMorphemes))),
);
