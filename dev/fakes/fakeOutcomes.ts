export interface OutcomeState {
  name: string;
  options: readonly string[];
  value: string;
}

/** Named switches that decide how the fakes answer. The preview's panel lists them. */
export interface FakeOutcomes {
  /** Returns a getter of the current value. The first option is the default. */
  declareOutcome<const Option extends string>(
    name: string,
    options: readonly [Option, ...Option[]],
  ): () => Option;
  setOutcome(name: string, value: string): void;
  listOutcomes(): OutcomeState[];
}

export function createFakeOutcomes(initialValues: Record<string, string> = {}): FakeOutcomes {
  const outcomes = new Map<string, OutcomeState>();

  function setOutcome(name: string, value: string): void {
    const outcome = outcomes.get(name);
    if (!outcome?.options.includes(value)) {
      throw new Error(`Outcome "${name}" has no option "${value}"`);
    }
    outcome.value = value;
  }

  return {
    declareOutcome(name, options) {
      const outcome = { name, options, value: options[0] };
      outcomes.set(name, outcome);
      setOutcome(name, initialValues[name] ?? outcome.value);
      return () => outcome.value;
    },
    setOutcome,
    listOutcomes: () => [...outcomes.values()],
  };
}
