import {listQuantities, listRelatedQuantities} from '../model/formula';
import {listSolvableSteps} from '../model/listSolvableSteps';
import type {ModelBuilder} from '../model/ModelBuilder';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import {solveModel} from '../model/solveModel';
import type {Quantity, Relation} from '../model/types';

/** Maps each quantity that follows from `known`, one relation at a time, to the relation that gives it. */
function deriveQuantities(
  relations: Relation[],
  known: Quantity[],
): Map<Quantity, Relation | undefined> {
  const sources = new Map<Quantity, Relation | undefined>(
    known.map(quantity => [quantity, undefined]),
  );
  for (
    let steps = listSolvableSteps(relations, sources);
    steps.length > 0;
    steps = listSolvableSteps(relations, sources)
  ) {
    steps.forEach(({quantity, relation}) =>
      sources.set(quantity, sources.get(quantity) ?? relation),
    );
  }
  return sources;
}

function traceRelations(
  quantities: Quantity[],
  sources: Map<Quantity, Relation | undefined>,
): Relation[] {
  return quantities.flatMap(quantity => {
    const relation = sources.get(quantity);
    return relation
      ? [
          ...traceRelations(
            listRelatedQuantities(relation).filter(other => other !== quantity),
            sources,
          ),
          relation,
        ]
      : [];
  });
}

/**
 * Adds those of `relations` that lead to the targets: step by step where that
 * is possible, and otherwise through an equation in one unknown.
 */
export function selectRelations(
  builder: ModelBuilder,
  relations: Relation[],
): void {
  const {model} = builder;
  const targets = model.targets.map(({quantity}) => quantity);
  const quantities = [
    ...new Set([
      ...model.preferredUnknowns,
      ...relations.flatMap(listRelatedQuantities),
    ]),
  ];
  const givens = quantities.filter(({value}) => value);
  const direct = deriveQuantities(relations, givens);
  if (targets.every(target => direct.has(target))) {
    // A relation between given amounts alone is kept so that a contradiction ends the reading.
    const checks = relations.filter(relation =>
      listRelatedQuantities(relation).every(({value}) => value),
    );
    model.relations = [
      ...new Set([...traceRelations(targets, direct), ...checks]),
    ];
    return;
  }
  const needed = [
    ...targets,
    ...model.orderings.flat().flatMap(listQuantities),
  ];
  for (const unknown of quantities.filter(quantity => !direct.has(quantity))) {
    const sources = deriveQuantities(relations, [...givens, unknown]);
    const equations = relations.filter(
      relation =>
        ![...sources.values()].includes(relation) &&
        [...needed, ...listRelatedQuantities(relation)].every(quantity =>
          sources.has(quantity),
        ),
    );
    for (const equation of equations) {
      model.relations = [
        ...new Set([
          ...traceRelations(
            [...listRelatedQuantities(equation), ...needed],
            sources,
          ),
          equation,
        ]),
      ];
      model.preferredUnknowns = [unknown];
      if (!(catchFailure(() => solveModel(model)) instanceof ReadingFailure)) {
        return;
      }
    }
  }
  throw new ReadingFailure('the given amounts do not determine the question');
}
