/** Joins the parts that are present: "5 bags · Bold, deep green". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
