import {Argument, program} from 'commander';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {resolveArgumentPath} from './resolveArgumentPath';
import type {CaseResult, CreateCaseRunner} from './suites/suite';

// Loaded on demand, so that a suite starts only the models that it uses.
const SUITES: Record<
  string,
  () => Promise<{createCaseRunner: CreateCaseRunner}>
> = {
  photo: () => import('./suites/photo'),
  text: () => import('./suites/text'),
  furigana: () => import('./suites/furigana'),
  speech: () => import('./suites/speech'),
  marking: () => import('./suites/marking'),
  chat: () => import('./suites/chat'),
};

type Score = NonNullable<CaseResult['score']>;

function summarizeScores(scores: Score[]) {
  const formatShare = (verdict: Score['verdict']) => {
    const count = scores.filter(score => score.verdict === verdict).length;
    return `${count} (${((100 * count) / scores.length).toFixed(1)}%)`;
  };
  return {
    cases: scores.length,
    right: formatShare('right'),
    wrong: formatShare('wrong'),
    refused: formatShare('refused'),
  };
}

function printScoreTable(scores: Score[]): void {
  const rows = [...new Set(scores.map(score => score.group))]
    .sort()
    .map(group => [
      group,
      summarizeScores(scores.filter(score => score.group === group)),
    ]);
  console.table({...Object.fromEntries(rows), all: summarizeScores(scores)});
}

async function runSuite(
  suiteName: string,
  casesFile: string,
  options: {output?: string; verbose?: boolean},
): Promise<void> {
  const casesPath = resolveArgumentPath(casesFile);
  const casesText = new TextDecoder().decode(await readFile(casesPath));
  const {createCaseRunner} = await SUITES[suiteName]();
  const runCase = await createCaseRunner(path.dirname(casesPath));

  const resultLines: string[] = [];
  const scores: Score[] = [];
  for (const [lineIndex, line] of casesText.split('\n').entries()) {
    if (!line.trim()) {
      continue;
    }
    let id: unknown = lineIndex + 1;
    try {
      const testCase = JSON.parse(line);
      id = testCase.id ?? id;
      const {output, score} = await runCase(testCase);
      resultLines.push(`${JSON.stringify({id, ...output})}\n`);
      if (score) {
        scores.push(score);
      }
      if (options.verbose && score && score.verdict !== 'right') {
        console.log(`${score.verdict} ${score.group} ${id}: ${score.detail}`);
      }
    } catch (error) {
      console.error(`${casesFile}, line ${lineIndex + 1}: ${error}`);
      resultLines.push(
        `${JSON.stringify({id, status: 'failed', error: String(error)})}\n`,
      );
      process.exitCode = 1;
    }
  }

  if (scores.length > 0) {
    printScoreTable(scores);
  }
  if (options.output) {
    await writeFile(resolveArgumentPath(options.output), resultLines.join(''));
    console.log(`Wrote ${resultLines.length} results to ${options.output}`);
  }
}

program
  .name('npm run evaluate --')
  .description('Runs production code on each case and prints a score table.')
  .addArgument(new Argument('<suite>').choices(Object.keys(SUITES)))
  .argument('<cases.jsonl>')
  .option('--output <results.jsonl>', 'write one result line per case')
  .option('--verbose', 'print each case that is not right')
  .action(runSuite)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
