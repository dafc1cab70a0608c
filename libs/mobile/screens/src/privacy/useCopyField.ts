import type { Field } from '@holdall/domain';

export function useCopyField(): (field: Field) => void {
  return () => undefined;
}
