/** "Today · 3 pages · Household". Absent labels are omitted. */
export function joinLabels(labels: readonly (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
