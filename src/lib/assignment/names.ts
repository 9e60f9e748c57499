function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? fullName;
}

/** Returns the first letters of the first and the last name. */
export function getInitials(fullName: string): string {
  const [firstName = "", ...otherNames] = splitName(fullName);
  return [firstName, otherNames.at(-1) ?? ""]
    .map((name) => Array.from(name)[0])
    .join("")
    .toUpperCase();
}
