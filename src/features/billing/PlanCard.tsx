/** The family's plan, under the tiles on More. */
export function PlanCard() {
  return null;
}
