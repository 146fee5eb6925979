const RULES = {
  1: 'one top-up per key, with at most one capture and one load',
  2: 'no load without an equal capture, no refund above it, never both',
  3: 'captured = loaded + refunded + still owed',
  4: 'no order is admitted over the cap as then known',
  5: 'automatic charges keep their safeguards',
  6: 'one receipt number per capture with no gaps, one notice per event',
  7: 'after healing, each top-up is settled, waits for a bus or is listed for staff',
};

/** Throws unless `condition` holds. */
export function checkInvariant(
  number: keyof typeof RULES,
  condition: boolean,
  finding: string,
  evidence: object,
): asserts condition {
  if (condition) return;
  throw new Error(
    `Invariant ${number} (${RULES[number]}) is broken: ${finding}\n` +
      JSON.stringify(evidence, null, 2),
  );
}
