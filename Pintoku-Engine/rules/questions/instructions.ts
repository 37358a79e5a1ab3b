import type {Notation} from '@pintoku/common';
import type {Instruction, Problem} from '../../problem/types';

type AllowedValues = {
  [Field in keyof Instruction]?: readonly Instruction[Field][];
};

/** The problem's notation, provided that each field of its instruction has a value in `allowed`. */
export function findNotation(
  {calculation}: Problem,
  allowed: AllowedValues,
): Notation | null {
  const isHonoured = Object.entries(calculation?.instruction ?? {}).every(
    ([field, value]) =>
      (allowed[field as keyof Instruction] as unknown[] | undefined)?.includes(
        value,
      ),
  );
  return calculation && isHonoured ? calculation.notation : null;
}
