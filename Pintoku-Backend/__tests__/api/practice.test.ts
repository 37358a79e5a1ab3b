import {findKanjiWithoutRuby, stripRuby} from '@pintoku/common';
import {findUnit} from '@pintoku/engine';
import {difference, intersection, noop} from 'es-toolkit';
import {waitUntil} from '../../test/waitUntil';
import {backend, user} from './setUpBackend';

let explanation;
let problems;

beforeEach(async () => {
  explanation = await user.explainProblem();
  ({problems} = await user.call('listSimilarProblems', {id: explanation.id}));
});

/** An `offset` of -1 is the typical mistake of counting on from the larger addend itself. */
async function answerProblem({id}, offset = 0) {
  const answer = Number(await backend.seeders.getProblemAnswer(id));
  return user.call('answerProblem', {id, childAnswer: `${answer + offset}`});
}

function listReviews() {
  return user.call('listReviews', {id: user.profileId});
}

async function getProgress(fields = {}) {
  await user.openParentGate();
  return (
    await user.call('getLearningProgress', {id: user.profileId, ...fields})
  ).progress;
}

describe('similar problems', () => {
  it('withholds the answer, the solution and its audio until a correct answer or a reveal', async () => {
    const hidden = {answer: null, solution: null, solutionAudioUrl: null};
    const shown = {answer: expect.any(String), solution: expect.any(String)};
    expect(problems).toMatchObject([hidden, hidden, hidden]);
    expect(
      (await user.fetchPath(`/audio/similar/${problems[1].id}/solution.mp3`))
        .status,
    ).toBe(404);

    expect(await answerProblem(problems[0])).toMatchObject({
      correct: true,
      outcome: 'correct',
      hint: null,
      problem: shown,
    });
    const {problem} = await user.call('revealSolution', {id: problems[1].id});
    expect(problem).toMatchObject({...shown, correct: null});
    expect((await user.fetchPath(problem.solutionAudioUrl)).status).toBe(200);
    expect((await answerProblem(problems[2], 1)).problem).toMatchObject(hidden);
    expect((await user.waitUntilFinished(explanation)).solvedSimilarCount).toBe(
      1,
    );
  });

  it("saves a wrong answer with that mistake's hint across a restart", async () => {
    const {correct, hint, problem} = await answerProblem(problems[0], -1);
    await backend.start();
    await user.fetchPath(problem.hintAudioUrl);

    expect(correct).toBe(false);
    expect(hint).not.toBe(problems[0].hint);
    expect(backend.generator.spokenTexts).toEqual([hint]);
    expect(
      (await user.call('listSimilarProblems', {id: explanation.id}))
        .problems[0],
    ).toMatchObject({childAnswer: problem.childAnswer, correct: false, hint});
  });

  it('does not save unparsable input', async () => {
    const result = await user.call('answerProblem', {
      id: problems[0].id,
      childAnswer: '2/3/4',
    });

    expect(result).toMatchObject({
      correct: false,
      outcome: 'unparsable',
      problem: problems[0],
    });
  });

  it('gives more practice with new numbers and no quota', async () => {
    const {id} = explanation;
    const practice = (await user.call('createPracticeProblems', {id})).problems;
    const [seenPrompts, newPrompts] = [problems, practice].map(set =>
      set.map(({prompt}) => prompt),
    );

    expect(newPrompts).toHaveLength(3);
    // The unit has few problems, so one repeat can survive the retries.
    expect(intersection(seenPrompts, newPrompts).length).toBeLessThan(3);
    expect((await answerProblem(practice[0])).correct).toBe(true);
    expect((await user.call('listSimilarProblems', {id})).problems).toEqual(
      problems,
    );
    expect(await user.getUsedCount()).toBe(1);
  });

  it('marks the □ of the last solution slide without unlocking anything', async () => {
    const {id, slides} = explanation;

    expect(
      slides.filter(slide => slide.keypad).map(slide => slide.index),
    ).toEqual([slides.length - 2]);
    expect(await user.call('markBlank', {id, childAnswer: '12'})).toMatchObject(
      {outcome: 'incorrect', hint: expect.not.stringContaining('13')},
    );
    expect(
      await user.call('markBlank', {id, childAnswer: '１３'}),
    ).toMatchObject({correct: true});
    expect(await user.waitUntilFinished({id})).toMatchObject({
      isBlankSolved: true,
      maxViewedSlideIndex: -1,
    });
  });
});

describe('review', () => {
  /** Answers whatever is due on each of the next days, and returns the days that had a review. */
  async function listReviewDays(dayCount, missedDays = []) {
    const reviewDays = [];
    for (let day = 1; day <= dayCount; day++) {
      backend.clock.advanceDays(1);
      for (const {id} of (await listReviews()).reviews) {
        const {problem} = await user.call('openReview', {id});
        await answerProblem(problem, missedDays.includes(day) ? 1 : 0);
        reviewDays.push(day);
      }
    }
    return reviewDays;
  }

  it('returns a missed problem after 1, 3 and 7 days, and a solved one never', async () => {
    await answerProblem(problems[0], 1);
    await answerProblem(problems[0]);
    await answerProblem(problems[1]);

    expect((await listReviews()).reviews).toEqual([]);
    expect(await listReviewDays(16)).toEqual([1, 3, 7]);
    expect(await user.getUsedCount()).toBe(1);
  });

  it('takes a reveal for a miss, and starts again after a missed review', async () => {
    await user.call('revealSolution', {id: problems[0].id});

    expect(await listReviewDays(12, [3])).toEqual([1, 3, 4, 6, 10]);
  });

  it('keeps one problem for a review until it is answered', async () => {
    await answerProblem(problems[0], 1);
    backend.clock.advanceDays(1);
    const [{id}] = (await listReviews()).reviews;
    const [first, second] = await Promise.all([
      user.call('openReview', {id}),
      user.call('openReview', {id}),
    ]);

    expect(second).toEqual(first);
    expect(first.problem.id).not.toBe(problems[0].id);
  });

  it('offers the prerequisite unit after three misses', async () => {
    const {id, unitId} = await user.explainProblem({problemText: '47+38'});
    const offers = [];
    for (const problem of (await user.call('listSimilarProblems', {id}))
      .problems) {
      const {prerequisiteUnit} = await user.call('answerProblem', {
        id: problem.id,
        childAnswer: '1',
      });
      offers.push(prerequisiteUnit && prerequisiteUnit.id);
    }

    expect(offers).toEqual([null, null, findUnit(unitId).prerequisiteId]);
    expect((await listReviews()).prerequisiteUnits).toMatchObject([
      {id: offers[2]},
    ]);
    expect((await getProgress()).nextSteps).toMatchObject([
      {kind: 'prerequisite', unit: {id: offers[2]}, weakUnit: {id: unitId}},
    ]);
  });
});

describe('while the workers are busy', () => {
  /** Lets the prefetches finish; no later generation ever does. */
  async function blockGenerator() {
    await Promise.all(backend.context.prefetchedProblems.values());
    backend.generator.generateSimilarProblems = () => new Promise(noop);
  }

  it('serves the practice and the review that follow their listings', async () => {
    await answerProblem(problems[0], 1);
    backend.clock.advanceDays(1);
    const [review] = (await listReviews()).reviews;
    await user.call('createPracticeProblems', {id: explanation.id});
    await blockGenerator();

    expect(
      (await user.call('createPracticeProblems', {id: explanation.id}))
        .problems,
    ).toHaveLength(3);
    expect(await user.getCode('openReview', {id: review.id})).toBe('OK');
  });

  it('serves the first sheet of a unit from the problems prepared at start-up', async () => {
    const {generateSimilarProblems} = backend.generator;
    const {unitId} = explanation;
    backend.generator.generateSimilarProblemsWhenIdle = async (source, seed) =>
      source.unitId === unitId ? generateSimilarProblems(source, seed) : [];
    await backend.context.sheetProblems.fillWhenIdle();
    await blockGenerator();

    expect(
      await user.getCode('createWorksheet', {
        profileId: user.profileId,
        unitId,
      }),
    ).toBe('OK');
  });
});

it('generates practice on request after its prefetch failed', async () => {
  const {id} = await user.explainProblem();
  const generateProblems = jest
    .spyOn(backend.generator, 'generateSimilarProblems')
    .mockRejectedValueOnce(new Error('worker crashed'));
  await user.call('listSimilarProblems', {id});
  await waitUntil(() => generateProblems.mock.calls.length > 0);

  expect(
    (await user.call('createPracticeProblems', {id})).problems,
  ).toHaveLength(3);
});

describe('for parents', () => {
  it('reports first tries by Japan-time day and by unit, and recurring mistakes', async () => {
    await answerProblem(problems[0], -1);
    await answerProblem(problems[0], -1);
    await answerProblem(problems[0]);
    backend.clock.setTime('2027-06-11T00:10:00+09:00');
    await answerProblem(problems[1], -1);
    await answerProblem(problems[2]);
    const progress = await getProgress();

    expect(progress.days.slice(-3)).toEqual([
      {
        date: '2027-06-09',
        explanationCount: 0,
        problemCount: 0,
        firstTryCorrectCount: 0,
      },
      {
        date: '2027-06-10',
        explanationCount: 1,
        problemCount: 1,
        firstTryCorrectCount: 0,
      },
      {
        date: '2027-06-11',
        explanationCount: 0,
        problemCount: 2,
        firstTryCorrectCount: 1,
      },
    ]);
    expect(progress).toMatchObject({
      units: [
        {
          unit: {id: explanation.unitId},
          problemCount: 3,
          firstTryCorrectCount: 1,
        },
      ],
      recurringMistakes: [{problemCount: 2}],
      dueReviewCount: 1,
      nextSteps: [{kind: 'practice', unit: {id: explanation.unitId}}],
    });
    expect(stripRuby(progress.recurringMistakes[0].name)).toBe(
      '数えたしのずれ',
    );
    expect((await getProgress({weeksAgo: 1})).days.at(-1).date).toBe(
      '2027-06-04',
    );
  });

  it('forgets the progress and reviews of a deleted explanation', async () => {
    await answerProblem(problems[0], -1);
    backend.clock.advanceDays(1);
    await user.call('deleteExplanation', {id: explanation.id});

    expect(await getProgress()).toMatchObject({
      units: [],
      recurringMistakes: [],
      dueReviewCount: 0,
      nextSteps: [],
    });
  });

  it("shows the answer page without opening the child's lock", async () => {
    await user.openParentGate();
    const {answerPage} = await user.call('getAnswerPage', {id: explanation.id});

    expect(answerPage).toMatchObject({
      problemText: '$8+5$',
      answer: '13',
      steps: {length: explanation.slides.length - 3},
    });
    expect(await user.waitUntilFinished(explanation)).toMatchObject({
      maxViewedSlideIndex: -1,
      parentGuide: {questions: {length: 2}},
    });
  });

  async function fetchSheet(unitId) {
    const {url} = await user.call('createWorksheet', {
      profileId: user.profileId,
      unitId,
    });
    return (await backend.anonymous.fetchPath(url)).text();
  }

  const listCells = html => html.match(/<li>.*?<\/li>/g);

  it('prints new problems on a second sheet', async () => {
    const {unitId} = await user.explainProblem({problemText: '3472+2859'});
    const firstCells = listCells(await fetchSheet(unitId));
    const secondCells = listCells(await fetchSheet(unitId));

    expect(difference(secondCells, firstCells).length).toBeGreaterThan(16);
  });

  it("keeps a sheet within the child's grade when its unit spans grades", async () => {
    const cells = listCells(await fetchSheet('E1/sequences'));

    expect(cells).toHaveLength(20);
    expect(cells.join()).not.toMatch(/\d{4}|\d\.\d/);
  });

  it('prints a sheet with furigana, an answer page and no outside resource', async () => {
    const {units} = await user.call('listUnits', {grade: 'E1'});
    const html = await fetchSheet(explanation.unitId);
    const [, problemPage, answerPage] = html.split('<section class="sheet">');

    expect(units.flatMap(unit => findKanjiWithoutRuby(unit.topic))).toEqual([]);
    expect(problemPage).toContain('<ruby>練習<rt>れんしゅう</rt></ruby>');
    expect(problemPage.match(/<li>/g).length).toBeGreaterThan(3);
    expect(answerPage.match(/answer">1\d</g)).toHaveLength(
      problemPage.match(/<li>/g).length,
    );
    expect(html).not.toContain('rel="stylesheet"');
    expect(html).toContain('url(data:font/woff2');
    for (const [, path] of html.matchAll(/(?:href|src)="(?!data:)([^"]+)"/g)) {
      expect([
        path[0],
        (await backend.anonymous.fetchPath(path)).status,
      ]).toEqual(['/', 200]);
    }
    expect(
      (await backend.anonymous.fetchPath('/worksheets/unknown')).status,
    ).toBe(404);
  });
});
